/** Compares two strings without locale data, and far faster than localeCompare on Hermes. */
export const compareCodeUnits = (first, second) =>
  Number(first > second) - Number(first < second);
