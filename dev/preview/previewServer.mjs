import {createServer, mergeConfig} from 'vite';

import {createViteConfig} from './viteConfig.mjs';

/**
 * Holds the simulated PMUs, each `{label, state}`, outside the browser: they
 * survive a reload, and every browser profile taps the same ones.
 */
function createSimulatedPmusPlugin(initialPmus) {
  let pmus = initialPmus;

  return {
    name: 'simulated-pmus',
    configureServer({ws}) {
      ws.on('pmus:request', (_data, client) => client.send('pmus:list', pmus));
      ws.on('pmus:add', addedPmu => {
        pmus = [addedPmu, ...pmus];
        ws.send('pmus:list', pmus);
      });
      ws.on('pmus:update', state => {
        pmus = pmus.map(pmu =>
          pmu.state.serial === state.serial ? {...pmu, state} : pmu,
        );
        ws.send('pmus:list', pmus);
      });
    },
  };
}

/** Serves the control panel and the app, and reloads them when a file changes. */
export async function startPreviewServer({port, apiUrl, pmus}) {
  const server = await createServer(
    mergeConfig(createViteConfig('development'), {
      define: {'import.meta.env.API_URL': JSON.stringify(apiUrl)},
      plugins: [createSimulatedPmusPlugin(pmus)],
      clearScreen: false,
      server: {
        host: '127.0.0.1',
        port,
        strictPort: true,
        warmup: {clientFiles: ['*.html']},
      },
    }),
  );
  await server.listen();
}
