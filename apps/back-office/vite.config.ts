import react from '@vitejs/plugin-react';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import pdfjsPackage from 'pdfjs-dist/package.json' with { type: 'json' };
import { defineConfig, normalizePath } from 'vite';
import { viteStaticCopy } from 'vite-plugin-static-copy';

const pdfjsDirectory = normalizePath(
  dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')),
);

export default defineConfig({
  base: '/back-office/',
  // Staff load the site once a day, and its pages are already split by route.
  build: { chunkSizeWarningLimit: 1000 },
  plugins: [
    react(),
    // pdf.js fetches these by file name when a PDF needs them, so they cannot be bundled.
    viteStaticCopy({
      silent: true,
      targets: ['cmaps', 'iccs', 'standard_fonts', 'wasm'].map((name) => ({
        src: `${pdfjsDirectory}/${name}`,
        // The version in the path lets browsers cache them like the hashed assets.
        dest: `assets/pdfjs-${pdfjsPackage.version}`,
      })),
    }),
  ],
});
