import path from 'node:path';

import {transformWithOxc} from 'vite';

// React Native's libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = {'.js': 'jsx'};

/** Vite expects JSX in .jsx files only; React Native keeps it in .js files. */
function createJsxPlugin() {
  return {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
      filter: {id: {include: /\.js$/, exclude: /node_modules/}},
      handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
    },
  };
}

/** `mode` 'development' turns on the warnings of React and the libraries. */
export function createViteConfig(mode) {
  return {
    configFile: false,
    root: path.resolve('dev/preview'),
    mode,
    logLevel: 'warn',
    plugins: [createJsxPlugin()],
    define: {
      global: 'globalThis',
      __DEV__: mode === 'development',
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: MODULE_TYPES,
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: path.resolve('dev/preview/phone.html'),
        // The libraries' 'use client' directives only matter to a React server.
        checks: {moduleLevelDirective: false},
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
