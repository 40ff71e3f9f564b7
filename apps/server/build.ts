import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const manifest = JSON.parse(await readFile('package.json', 'utf8')) as {
  dependencies: Record<string, string>;
};

/** Our own packages are TypeScript source, so they are bundled. Libraries load from node_modules, but for `inlined`. */
function bundle(entryPoints: string[], inlined: string[]): Promise<unknown> {
  return build({
    entryPoints,
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(manifest.dependencies).filter(
      (name) => !name.startsWith('@tenon/') && !inlined.includes(name),
    ),
  });
}

await bundle(['src/main.ts', 'src/createOrganization.ts'], []);
// Someone waits while a task's process starts, and most of that would go to opening these libraries' hundreds of files.
await bundle(['src/heavyWork/*Task.ts'], ['kysely', 'zod']);
