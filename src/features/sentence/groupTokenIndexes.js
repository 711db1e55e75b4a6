/**
 * Returns the indexes of tokens, grouped where no space separates them, so
 * that punctuation wraps together with its word.
 */
export function groupTokenIndexes(tokens) {
  const groups = [];
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    if (
      previous &&
      previous.offset + previous.surface.length === token.offset
    ) {
      groups.at(-1).push(index);
    } else {
      groups.push([index]);
    }
  });
  return groups;
}
