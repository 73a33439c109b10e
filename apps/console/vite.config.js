import process from 'node:process';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const server = `http://localhost:${process.env.PORT ?? 4000}`;

export default defineConfig({
  base: '/staff/',
  plugins: [react()],
  build: { chunkSizeWarningLimit: 1200 },
  server: { proxy: Object.fromEntries(['/api', '/oauth', '/media', '/board'].map((path) => [path, server])) },
});
