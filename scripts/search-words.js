// Prints one JSON line of search results for each line of stdin.
import {pickGloss} from '../src/linguistics/glosses.js';
import {runLineScript} from './lib/runLineScript.js';

async function searchLine(text, {services: {search}, lang}) {
  const result = await search.searchWords(text, {lang});
  const rows = await Promise.all(
    result.sections.flatMap(section =>
      section.rows.map(async row => ({
        wordId: row.wordId,
        lemma: row.lemma,
        gloss: pickGloss(await search.loadRowGlosses(row), lang)?.text ?? null,
        cefr: row.cefr,
        form: row.form,
        section: section.kind,
      })),
    ),
  );
  return {
    rows: result.hasEntries ? rows : [],
    suggestions: result.hasEntries ? [] : rows.map(row => row.lemma),
    offersSentence: result.offersSentence,
    suggestedLang: result.suggestedLang,
    errorKind: result.errorKind,
  };
}

await runLineScript(searchLine);
