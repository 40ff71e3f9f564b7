import { idSchema } from '@tenon/domain';
import { parseStored } from '../folder';

/** A JSON string, even one that is cut short, with the key that it is the value of. */
const keyedString = /(?:"([^"]*)":)?"((?:[^"\\]|\\.)*)("?:?)/g;
const technicalKey = /^(entity|action|type|rejection|.*(Id|At))$/;

/** The words that can still be made out in a stored change that is no longer whole. */
export function salvageWords(stored: string): string {
  return [...stored.matchAll(keyedString)]
    .filter(
      ([, key = '', value, end]) =>
        end !== '":' && !technicalKey.test(key) && !idSchema.safeParse(value).success,
    )
    .map(([, , value]) => parseStored(`"${value}"`) ?? value)
    .filter(Boolean)
    .join('\n');
}
