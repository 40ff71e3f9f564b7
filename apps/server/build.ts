import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const manifest = JSON.parse(await readFile('package.json', 'utf8')) as {
  dependencies: Record<string, string>;
};

await build({
  entryPoints: ['src/main.ts', 'src/createOrganization.ts', 'src/imports/previewProcess.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  // Our own packages are TypeScript source, so they are bundled. Libraries load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@tenon/')),
});
