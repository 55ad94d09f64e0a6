import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

export default defineConfig({
  root: 'dev/preview',
  plugins: [rnw()],
  server: {port: 5173, strictPort: true},
});
