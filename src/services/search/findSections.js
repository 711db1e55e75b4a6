import {findExactSections} from './findExactSections.js';
import {
  findCompoundParts,
  findDistantSpellings,
  findIndexSuggestions,
  findRemoteSuggestions,
} from './findSuggestions.js';
import {removeRepeatedRows} from './rows.js';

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

/**
 * Resolves to the sections for context.term in display order. If they need more
 * than one round trip, onFirstSections receives those that are ready after one.
 * context is {term, lang, searchesEstonian, searchesTranslations, index,
 * lookups}, where index is the level index or null.
 */
export async function findSections(context, onFirstSections) {
  const {sections: exactSections, otherLanguageSection} =
    await findExactSections(context);
  const firstSections = appendSections(
    exactSections,
    findIndexSuggestions(listRows(exactSections), context),
  );
  if (exactSections.length > 0) return firstSections;

  // An unfinished Estonian word may be a word of another language by chance.
  if (otherLanguageSection && firstSections[0]?.kind !== 'prefix') {
    return [...firstSections, otherLanguageSection];
  }
  if (context.lookups.getErrorKind()) return firstSections;

  if (firstSections.length > 0) await onFirstSections(firstSections);
  const sections = appendSections(
    firstSections,
    await findRemoteSuggestions(context),
  );
  if (sections.length > 0 || context.lookups.getErrorKind()) return sections;

  return appendSections(
    [],
    [findDistantSpellings(context), ...(await findCompoundParts(context))],
  );
}
