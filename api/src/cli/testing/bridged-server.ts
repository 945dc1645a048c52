import { onTestFinished } from 'vitest';
import { openTestDatabase } from '../../db/testing/test-database';
import { MemoryMailer } from '../../notify/mailer';
import { ApiClient, codeIn } from '../../testing/api-client';
import { assembleServer } from '../assemble';
import { readSettings } from '../settings';
import { Teardown } from '../teardown';

/** The whole server in this process, on the real adapter to a stand-in provider, with a trader signed up. */
export async function bridgedServer({ clock, log, newBridge }) {
  const [db, mailer, teardown] = [await openTestDatabase(), new MemoryMailer(), new Teardown()];
  onTestFinished(() => teardown.run());

  async function start() {
    const settings = readSettings({ TRG_WEB_DIR: '/no-web-app' });
    const bridge = teardown.closes(newBridge());
    const rest = { mode: 'sandbox', stores: {}, hasRateLimits: false, publicUrl: () => '' };
    const { app } = await assembleServer({ settings, log, clock, db, bridge, mailer, ...rest }, teardown);
    return app.listen({ host: '127.0.0.1', port: 0 });
  }

  const codeFor = (email) => codeIn(mailer.messagesTo(email).at(-1)?.text);
  const trader = await new ApiClient(await start()).signUpWith(codeFor);
  async function restart() {
    await teardown.run();
    trader.url = await start();
  }
  return { trader, restart };
}
