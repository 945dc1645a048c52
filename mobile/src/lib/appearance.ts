import { Uniwind } from 'uniwind';

import { usePreferences } from '@/storage/preferences';

// Set before the first frame, so that the other theme never flashes.
const { appearance } = usePreferences.getState();
if (appearance !== 'system') Uniwind.setTheme(appearance);

usePreferences.subscribe((now, before) => {
  if (now.appearance !== before.appearance) Uniwind.setTheme(now.appearance);
});
