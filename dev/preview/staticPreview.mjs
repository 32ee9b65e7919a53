import fs from 'node:fs/promises';
import path from 'node:path';

import {build, mergeConfig, preview} from 'vite';

import {createViteConfig} from './viteConfig.mjs';

/** Builds phone.html into a directory of its own and serves it on a free port. */
export async function startStaticPreview(mode) {
  const outputDirectory = path.resolve(`build/preview/${process.pid}`);
  const config = mergeConfig(createViteConfig(mode), {
    build: {outDir: outputDirectory, emptyOutDir: true},
    preview: {host: '127.0.0.1', port: 0},
  });
  await build(config);
  const server = await preview(config);

  return {
    url: new URL(server.resolvedUrls.local[0]).origin,
    async stop() {
      await server.close();
      await fs.rm(outputDirectory, {recursive: true});
    },
  };
}
