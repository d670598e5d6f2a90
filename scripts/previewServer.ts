import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Builds the browser preview into a temporary directory and serves it on a free local port. */
export async function startPreviewServer(
  mode: 'development' | 'production',
): Promise<PreviewServer> {
  // Vite selects React's development or production build by NODE_ENV.
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'fivefold-preview-'),
  );
  const config = {
    configFile: path.resolve('dev/vite.config.mts'),
    mode,
    logLevel: 'error' as const,
    build: { outDir: outputDirectory },
  };
  await build(config);
  const server = await preview({
    ...config,
    preview: { host: '127.0.0.1', port: 0 },
  });
  const url = server.resolvedUrls?.local[0];
  if (url === undefined) {
    throw new Error('The preview server reported no local URL');
  }
  return {
    url,
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
