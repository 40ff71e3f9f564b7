import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { anyone } from '../auth/access';
import { fontFaces, fontFile } from '../fonts';
import type { Api } from '../http/api';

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
      const font = await readFile(fontFile('Inter', params.face));
      return reply.type('font/ttf').header('cache-control', 'public, max-age=31536000').send(font);
    },
  );
}
