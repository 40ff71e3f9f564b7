interface Words {
  [key: string]: string | Words;
}

/** One feature's words. French must have exactly the keys that English has. */
export function defineCatalogue<English extends Words>(catalogue: {
  en: English;
  fr: NoInfer<English>;
}): { en: English; fr: English } {
  return catalogue;
}
