type Translated<Words> = {
  [Key in keyof Words]: Words[Key] extends string ? string : Translated<Words[Key]>;
};

/** A feature's words. The French must have exactly the keys of the English. */
export function catalogue<const Words>(words: { en: Words; fr: NoInfer<Translated<Words>> }): {
  en: Words;
  fr: Translated<Words>;
} {
  return words;
}
