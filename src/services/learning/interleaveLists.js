/** Returns the first item of every list, then the second of every list, and so on. */
export function interleaveLists(lists) {
  const rowCount = Math.max(0, ...lists.map(list => list.length));
  return Array.from({length: rowCount}, (_, index) =>
    lists.filter(list => index < list.length).map(list => list[index]),
  ).flat();
}
