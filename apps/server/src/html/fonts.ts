import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { z } from 'zod';
import { anyone } from '../auth/access';
import type { Api } from '../http/api';

/** The faces of Inter that public pages and the record are set in. */
export const fontFaces = ['400Regular', '600SemiBold', '700Bold'] as const;
export type FontFace = (typeof fontFaces)[number];

const require = createRequire(import.meta.url);
const fontFolder = path.dirname(require.resolve('@expo-google-fonts/inter'));

export function fontFile(face: FontFace): string {
  return path.join(fontFolder, face, `Inter_${face}.ttf`);
}

export const fontRules: string = fontFaces
  .map(
    (face) =>
      `@font-face { font-family: Inter; font-weight: ${parseInt(face)}; font-display: swap; src: url(/fonts/${face}) }`,
  )
  .join('\n');

export function fontRoutes(api: Api): void {
  api.get(
    '/fonts/:face',
    {
      config: anyone,
      schema: { summary: 'The typeface of the public pages', params: z.object({ face: z.enum(fontFaces) }) },
    },
    async ({ params }, reply) => {
      const font = await readFile(fontFile(params.face));
      return reply.type('font/ttf').header('cache-control', 'public, max-age=31536000').send(font);
    },
  );
}
