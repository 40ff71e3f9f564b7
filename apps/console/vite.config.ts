import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  server: {
    // As in production, the API shares the console's origin: it has every path outside /console.
    proxy: { '^/(?!console\\b).': { target: process.env.API_URL ?? 'http://127.0.0.1:3000', ws: true } },
  },
});
