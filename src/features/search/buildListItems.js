import {hasHomonyms} from '../../linguistics/hasHomonyms.js';

const COLLAPSED_ROW_COUNT = 5;

function buildSectionItems(section, isCollapsible) {
  const {kind, rows} = section;
  // Hiding a single row would save no space.
  const isCollapsed = isCollapsible && rows.length > COLLAPSED_ROW_COUNT + 1;
  const shownRows = isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows;
  const cardItems = shownRows.map(row => ({
    type: 'word',
    key: `${kind}:${row.wordId}`,
    row,
    showsHomonymNr: hasHomonyms(row, rows),
  }));
  if (isCollapsed) {
    const hiddenCount = rows.length - shownRows.length;
    cardItems.push({type: 'showMore', key: `${kind}:showMore`, hiddenCount});
  }
  return [
    {type: 'label', key: kind, section},
    ...cardItems.map((item, index) => ({
      ...item,
      section,
      index,
      rowCount: cardItems.length,
    })),
  ];
}

/**
 * Flattens sections into items of type 'label', 'word' and 'showMore'. A long
 * section is collapsed so that the next one stays in reach, unless its kind is
 * in expandedKinds.
 */
export function buildListItems(sections, expandedKinds) {
  return sections.flatMap((section, index) =>
    buildSectionItems(
      section,
      index < sections.length - 1 && !expandedKinds.includes(section.kind),
    ),
  );
}
