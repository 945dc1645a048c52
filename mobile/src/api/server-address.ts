import { Platform } from 'react-native';

interface Build {
  configured: string | undefined;
  /** The page's own origin, in a browser. */
  origin: string | undefined;
  isDevelopment: boolean;
}

export function resolveServerAddress({ configured, origin, isDevelopment }: Build): string {
  if (!configured) {
    if (origin) return origin;
    throw new Error('This build has no server address. Set EXPO_PUBLIC_SERVER_URL and build again.');
  }
  if (!isDevelopment && !configured.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must start with https:// outside development.');
  }
  return configured.replace(/\/+$/, '');
}

export const serverAddress = resolveServerAddress({
  configured: process.env.EXPO_PUBLIC_SERVER_URL,
  origin: Platform.OS === 'web' ? window.location.origin : undefined,
  isDevelopment: __DEV__,
});
