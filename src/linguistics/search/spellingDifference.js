/** Returns the number of characters with which left and right both start. */
export function countCommonPrefix(left, right) {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length += 1;
  return length;
}

const reverseText = text => text.split('').reverse().join('');

function createChangeTest(term, spelling) {
  if (term.length === spelling.length) {
    return index => term[index] !== spelling[index];
  }
  const startIndex = countCommonPrefix(term, spelling);
  const suffixLength = countCommonPrefix(
    reverseText(term.slice(startIndex)),
    reverseText(spelling.slice(startIndex)),
  );
  return index => index >= startIndex && index < spelling.length - suffixLength;
}

/**
 * Splits word into [{text, isChanged}], marking the letters that differ from
 * the lower-case term: the õ of "sõber" for "sober".
 */
export function splitChangedLetters(term, word) {
  const isChangedAt = createChangeTest(term, word.toLowerCase());
  const segments = [];
  word.split('').forEach((letter, index) => {
    const isChanged = isChangedAt(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isChanged === isChanged) {
      lastSegment.text += letter;
    } else {
      segments.push({text: letter, isChanged});
    }
  });
  return segments;
}
