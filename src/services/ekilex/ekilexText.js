const MARKUP_TAG = /<\/?[a-z][^<>]*>/gi;
// ё is always stressed and takes no mark.
const STRESSED_VOWEL = /<eki-stress>([аеиоуыэюяєії])/gi;

/** Returns value without markup, line breaks and outer spaces. */
export function toPlainText(value) {
  return value.replace(MARKUP_TAG, '').replace(/\s+/g, ' ').trim();
}

/** Returns plain text with U+0301 after each Cyrillic vowel marked as stressed. */
export function toStressedText(markup) {
  return toPlainText(markup.replace(STRESSED_VOWEL, '$1\u0301'));
}
