import { ServerProcess } from '../../api/src/testing/server-process';

/** The real server on a free loopback port, serving the web build in `TRG_WEB_DIR` if that is set. */
export function startServer(settings: Record<string, string>): Promise<ServerProcess> {
  return ServerProcess.start({ TRG_WEB_DIR: process.env.TRG_WEB_DIR, ...settings });
}
