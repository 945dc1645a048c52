import { z } from 'zod';
import type { StoreSettings } from '../billing/open-stores';

const NOT_AN_APP_ID = 'must be the app’s numeric Apple ID';

const apple = z.object({
  TRG_APPLE_BUNDLE_ID: z.string(),
  TRG_APPLE_APP_ID: z.coerce.number(NOT_AN_APP_ID).int(NOT_AN_APP_ID),
  TRG_APPLE_ISSUER_ID: z.string(),
  TRG_APPLE_KEY_ID: z.string(),
  TRG_APPLE_KEY_FILE: z.string(),
  TRG_APPLE_ROOT_CERTIFICATE_FILE: z.string(),
});
const google = z.object({ TRG_GOOGLE_PACKAGE_NAME: z.string(), TRG_GOOGLE_SERVICE_ACCOUNT_FILE: z.string() });

export const storeVariables = {
  ...apple.partial().shape,
  TRG_APPLE_ACCEPT_SANDBOX: z.stringbool('must be 1 or 0').default(false),
  ...google.partial().shape,
};

/** A store that is half set up would turn paying traders away, so it stops the start. */
export function storeProblems(given: Record<string, string>): string[] {
  return [apple, google].flatMap(({ shape }) => {
    const names = Object.keys(shape);
    const set = names.find((name) => name in given);
    return set
      ? names.filter((name) => !(name in given)).map((name) => `${name} is not set (needed with ${set})`)
      : [];
  });
}

export function storeSettingsOf(settings: { TRG_APPLE_ACCEPT_SANDBOX: boolean }): StoreSettings {
  const ios = apple.safeParse(settings).data;
  const android = google.safeParse(settings).data;
  return {
    apple: ios && {
      bundleId: ios.TRG_APPLE_BUNDLE_ID,
      appId: ios.TRG_APPLE_APP_ID,
      issuerId: ios.TRG_APPLE_ISSUER_ID,
      keyId: ios.TRG_APPLE_KEY_ID,
      keyFile: ios.TRG_APPLE_KEY_FILE,
      rootCertificateFile: ios.TRG_APPLE_ROOT_CERTIFICATE_FILE,
      acceptsSandbox: settings.TRG_APPLE_ACCEPT_SANDBOX,
    },
    google: android && {
      packageName: android.TRG_GOOGLE_PACKAGE_NAME,
      serviceAccountFile: android.TRG_GOOGLE_SERVICE_ACCOUNT_FILE,
    },
  };
}
