import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Builds the phone page with React's development checks, and serves it. */
export default async function servePreview(): Promise<() => Promise<void>> {
  process.env.NODE_ENV = 'development';
  const vite = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'treadle-preview-'));
  const config = {mode: 'development', logLevel: 'error'} as const;
  await vite.build({
    ...config,
    build: {
      outDir,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {input: 'dev/preview/phone.html'},
    },
  });
  const server = await vite.preview({
    ...config,
    build: {outDir},
    preview: {host: '127.0.0.1', port: 0},
  });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return async () => {
    await server.close();
    await rm(outDir, {recursive: true});
  };
}
