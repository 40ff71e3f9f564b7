import { expect, test } from 'vitest';
import { isCommonPassword } from './commonPasswords';

const email = 'lea.martin@example.org';

test.each([
  'password123',
  'Mot de passe',
  'Sunshine2027!',
  'AZERTYUIOP',
  '9876543210',
  'aaaaaaaaaaaa',
  'abcdabcdabcd',
  'soleilsoleil',
  '          ',
  'Apprentissage1',
  'Lea.Martin2009',
  email,
])('“%s” is too common', (password) => {
  expect(isCommonPassword(password, email)).toBe(true);
});

test.each([
  'flour on the workbench',
  'unepetitebriochetiede',
  '8302957146',
  'x7!Kq-29vR#m',
  'пшеница и соль',
  '小麦粉と塩と水と酵母と',
  '🥖🥐🍞🧈🧂🔥🌾🥣🍯🥛',
])('“%s” will do, whatever it is made of', (password) => {
  expect(isCommonPassword(password, email)).toBe(false);
});
