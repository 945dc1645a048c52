import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { App } from 'expo-router/build/qualified-entry';
import { flushSync } from 'react-dom';

// A browser saves the code that it has compiled by the end of the script's microtasks, so the first screen is drawn
// within them, and in one go. Outside a microtask, any stack trace would have the whole bundle parsed again.
queueMicrotask(() => flushSync(() => registerRootComponent(App)));
