import fastify from 'fastify';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { sendCsv } from './csv';

function download(file) {
  return fastify()
    .get('/', (_request, reply) => sendCsv(reply, { name: 'List', language: 'en', rows: [], ...file }))
    .inject('/');
}

test.each([
  ['en', '\uFEFFLéa,"a, b; ""c""",-3,\r\n'],
  ['fr', '\uFEFFLéa;"a, b; ""c""";-3;\r\n'],
])('writes what Excel expects in %s', async (language, expected) => {
  const { body } = await download({ language, rows: [['Léa', 'a, b; "c"', -3, null]] });
  expect(body).toBe(expected);
});

test('keeps text from being read as a formula', async () => {
  const texts = ['=1+1', '+33 6', '- first\n- second', '@SUM(A1)', '  =A1', '\t=A1', '＝1', '=A1\nmore'];
  const { body } = await download({ rows: [texts] });
  expect(Papa.parse(body, { delimiter: ',' }).data[0]).toEqual(texts.map((text) => `'${text}`));
});

test.each([
  ['Pâtisserie "2026"/../\r\nSet-Cookie: a', 'patisserie-2026-set-cookie-a.csv'],
  ['面包', 'export.csv'],
])('makes a safe file name of %j', async (name, fileName) => {
  const { headers } = await download({ name });
  expect(headers['content-disposition']).toBe(`attachment; filename="${fileName}"`);
});
