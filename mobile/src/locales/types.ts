type PluralForms = { one: string; other: string };

/** The shape of the English texts with any wording, so that a missing or surplus key fails `tsc`. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

/** The dotted path of every text in `Source`. */
export type TextPath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | PluralForms
    ? Key
    : `${Key}.${TextPath<Source[Key]>}`;
}[keyof Source & string];
