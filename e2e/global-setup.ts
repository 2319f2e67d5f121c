import { serveApp } from './browser';

export default async function globalSetup(): Promise<() => Promise<void>> {
  const app = await serveApp();
  // Workers start after this, and read the address as they load the configuration.
  process.env.APP_URL = app.url;
  return () => app.close();
}
