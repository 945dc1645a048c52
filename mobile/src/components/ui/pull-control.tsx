import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColor } from './theme';

/** A scroll view's `refreshControl`, in the app's colours. */
export function PullControl(props: RefreshControlProps): ReactElement {
  const color = useColor('accent');
  const ground = useColor('surface');
  return <RefreshControl tintColor={color} colors={[color]} progressBackgroundColor={ground} {...props} />;
}
