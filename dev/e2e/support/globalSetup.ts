/** Serves the app for the whole test run. Workers read its address from `GALPI_APP_URL`. */
import { startAppServer } from './appServer';

export default async function setUpTestRun(): Promise<() => void> {
  const server = await startAppServer();
  process.env.GALPI_APP_URL = server.url;
  return server.stop;
}
