/** Nothing listens at these addresses, and nothing is sent to them before a trader signs up or connects. */
export const LIVE_SETTINGS = {
  TRG_METAAPI_TOKEN: 'token',
  TRG_METAAPI_DOMAIN: 'localhost',
  TRG_ENCRYPTION_KEY: 'k'.repeat(32),
  TRG_SMTP_URL: 'smtp://127.0.0.1:1',
  TRG_MAIL_FROM: 'guard@example.com',
  TRG_PUBLIC_URL: 'https://guard.example.com',
};
