// The sample marks a stressed vowel with a following U+0301.

export function removeStressMarks(text) {
  return text.replace(/\u0301/g, '');
}

export function toStressMarkup(text) {
  return text.replace(/(.)\u0301/g, '<eki-stress>$1</eki-stress>');
}
