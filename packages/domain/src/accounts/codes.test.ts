import { expect, test } from 'vitest';
import { formatCode } from './codes';

test.each([
  ['k7q', 'K7Q'],
  ['k7qm-', 'K7QM'],
  ['k7qm4', 'K7QM-4'],
  [' k7qm – 4xab\n', 'K7QM-4XAB'],
  ['Ｋ７ＱＭ４ＸＡＢ', 'K7QM-4XAB'],
  ['K7QM-4XABC', 'K7QM-4XAB'],
  ['Here is your code: K7QM-4XAB. It works once.', 'K7QM-4XAB'],
  ['AAAA-BBBBK7QM-4XAB', 'K7QM-4XAB'],
  ['K7K7QM-4XAB', 'K7QM-4XAB'],
])('%j shows as %s', (typed, shown) => {
  expect(formatCode(typed)).toBe(shown);
});
