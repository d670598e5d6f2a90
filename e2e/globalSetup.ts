import { startPreviewServer } from '../scripts/previewServer';

export default async function startServer() {
  const server = await startPreviewServer('production');
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
