interface Words {
  [key: string]: string | Words;
}

/** French sets a space before its tall punctuation and inside its quotes, where a line must not break. */
function withUnbreakableSpaces<French extends Words>(words: French): French {
  return JSON.parse(JSON.stringify(words).replace(/ (?=[?!:;»])|(?<=«) /g, '\u00a0'));
}

/** One feature's words. French must have exactly the keys that English has. */
export function defineCatalogue<English extends Words>(catalogue: {
  en: English;
  fr: NoInfer<English>;
}): { en: English; fr: English } {
  return { en: catalogue.en, fr: withUnbreakableSpaces(catalogue.fr) };
}
