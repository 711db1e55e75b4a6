import {findExactSections} from './findExactSections.js';
import {
  findCompoundParts,
  findDistantSpellings,
  findIndexSuggestions,
  findRemoteSuggestions,
} from './findSuggestions.js';
import {hasLevelWord, removeRepeatedRows} from './rows.js';

const MAX_SUGGESTED_ROW_COUNT = 30;

const listRows = sections => sections.flatMap(section => section.rows);

// Adds the words that are not listed yet at the end, so that no row moves.
function appendSection(sections, section) {
  const rows = removeRepeatedRows(section.rows, listRows(sections)).slice(
    0,
    MAX_SUGGESTED_ROW_COUNT,
  );
  const lastSection = sections.at(-1);
  if (lastSection?.kind === section.kind) {
    return [
      ...sections.slice(0, -1),
      {...lastSection, rows: [...lastSection.rows, ...rows]},
    ];
  }
  const isKindListed = sections.some(({kind}) => kind === section.kind);
  return rows.length === 0 || isKindListed
    ? sections
    : [...sections, {...section, rows}];
}

const appendSections = (sections, newSections) =>
  newSections.reduce(appendSection, sections);

// Without the dictionary, a row that has no cached gloss leads nowhere.
async function filterSavedRows(sections, {lookups}) {
  const cachedRows = await lookups.filterCachedWords(listRows(sections));
  return sections
    .map(section => ({
      ...section,
      rows: section.rows.filter(row => row.glosses || cachedRows.includes(row)),
    }))
    .filter(section => section.rows.length > 0);
}

const isRareSpellingSection = ({kind, rows}) =>
  kind === 'closeSpellings' && !hasLevelWord(rows);

async function appendRemoteSections(firstSections, context) {
  const sections = appendSections(
    firstSections,
    await findRemoteSuggestions(context),
  );
  if (
    !sections.every(isRareSpellingSection) ||
    context.lookups.getErrorKind()
  ) {
    return sections;
  }
  // firstSections was empty, so these can go first without moving a row.
  return appendSections(
    [],
    [
      ...(await findCompoundParts(context)),
      findDistantSpellings(context),
      ...sections,
    ],
  );
}

/**
 * Resolves to the sections ({kind, lang, rows}) for context.term in display order.
 * If they need several round trips, onFirstSections receives those that are ready
 * after one. context is {term, typedTerm, lang, searchesEstonian,
 * searchesTranslations, index, lookups}, where index is the level index or null.
 */
export async function findSections(context, onFirstSections) {
  const {sections: exactSections, otherLanguageSection} =
    await findExactSections(context);
  const sections = appendSections(
    exactSections,
    findIndexSuggestions(listRows(exactSections), context),
  );
  if (context.lookups.getErrorKind()) return filterSavedRows(sections, context);
  if (exactSections.length > 0) return sections;

  // An unfinished Estonian word may be a word of another language by chance.
  if (otherLanguageSection && sections[0]?.kind !== 'prefix') {
    return [...sections, otherLanguageSection];
  }
  if (sections.length > 0) onFirstSections(sections);
  return appendRemoteSections(sections, context);
}
