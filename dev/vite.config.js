import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

// vite-plugin-rnw defines `global` as `window`, which does not exist in the recogniser's worker.
const workerSafeGlobal = { name: 'worker-safe-global', config: () => ({ define: { global: 'globalThis' } }) };

// Dependencies are transformed only if they contain worklets or Flow types.
const UNTRANSFORMED_MODULES
  = /\/node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/|@react-native\/)/;
const rolldownOptions = { checks: { pluginTimings: false } };

export default defineConfig({
  root: resolvePath('./browser'),
  logLevel: 'warn',
  plugins: [
    rnw({ exclude: UNTRANSFORMED_MODULES, babel: { compact: false, plugins: ['react-native-worklets/plugin'] } }),
    workerSafeGlobal,
  ],
  assetsInclude: ['**/*.onnx'],
  worker: { format: 'es', rolldownOptions },
  // The dependency scan skips workers, and a dependency found later reloads the page.
  optimizeDeps: { include: ['es-toolkit', 'onnxruntime-web/wasm'] },
  build: {
    outDir: resolvePath('../build/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions,
  },
});
