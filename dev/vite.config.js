import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

export default defineConfig({
  root: resolvePath('./browser'),
  logLevel: 'warn',
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  assetsInclude: ['**/*.onnx'],
  worker: { format: 'es' },
  // The dependency scan skips workers, and a dependency found later reloads the page.
  optimizeDeps: { include: ['es-toolkit', 'onnxruntime-web/wasm'] },
  build: {
    outDir: resolvePath('../build/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { checks: { pluginTimings: false } },
  },
});
