// The names of verb forms start with a suffix, which keeps its case: "ma-infinitive".
const SUFFIX_NAME_PATTERN = /^[a-z]+-/;

/** Returns a grammar label as it is written at the start of a line. */
export const capitalizeLabel = label =>
  SUFFIX_NAME_PATTERN.test(label)
    ? label
    : label[0].toUpperCase() + label.slice(1);
