import babel from '@rolldown/plugin-babel';
import {defineConfig} from 'vite';

const plain = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...plain.map(extension => `.web${extension}`),
  ...plain,
  '.json',
];

/** React Native's libraries ship JSX in `.js` files. */
const moduleTypes = {'.js': 'jsx'} as const;

function worklets(): ReturnType<typeof babel> {
  return babel({
    // Babel is slow, so it reads only the files that hold worklets.
    include: [
      /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler))\/.*\.[jt]sx?$/,
      /src\/Screens\/Route\/useSheetPosition\.ts$/,
    ],
    exclude: [],
    plugins: ['react-native-worklets/plugin'],
    sourceMap: false,
  });
}

export default defineConfig(({command, mode}) => {
  const define = {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    'process.env': JSON.stringify({
      NODE_ENV: mode,
      PORCHLIGHT_PORT_OFFSET: process.env.PORCHLIGHT_PORT_OFFSET,
    }),
  };
  return {
    root: import.meta.dirname,
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    define,
    plugins: [worklets()],
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions,
      // Vite would add `jsnext:main`, which gives moment's locales a second copy of moment.
      mainFields: ['browser', 'module'],
    },
    worker: {format: 'es', rolldownOptions: {checks: {bundlerTimings: false}}},
    optimizeDeps: {
      // It finds its WebAssembly file beside its own.
      exclude: ['@evolu/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes,
        plugins: [worklets()],
        resolve: {extensions},
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: `${import.meta.dirname}/app/index.html`,
        moduleTypes,
        checks: {moduleLevelDirective: false, bundlerTimings: false},
      },
    },
  };
});
