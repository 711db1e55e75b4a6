// Compares the sample's derived forms and levels with the configured dictionary.
// Prints each difference and a summary; exits with status 1 if there is a difference.
import {getSampleDictionary} from '../dev/sample-dictionary/createSampleDictionary.js';
import {MISSING_FORM_VALUE} from '../dev/sample-dictionary/deriveParadigms.js';
import {createScriptServices} from './lib/createScriptServices.js';

const PLACEHOLDER = '...';

const {dictionary, levelIndex} = createScriptServices();
const sample = getSampleDictionary();

const formatForm = ({code, value}) => `${code} ${value}`;

/** Omits missing and placeholder forms, as the app's parser does. */
function listSampleForms(entry) {
  const forms = sample
    .getParadigms(entry)
    .flatMap(paradigm => paradigm.forms)
    .filter(
      ({value}) => value !== MISSING_FORM_VALUE && !value.includes(PLACEHOLDER),
    );
  return [...new Set(forms.map(formatForm))];
}

/** Homonym numbers differ between the dictionaries, so the closest homonym counts. */
async function findUnconfirmedForms(lemma, sampleForms) {
  const homonyms = (await dictionary.searchWords(lemma)).filter(
    word => word.lang === 'et' && word.lemma === lemma,
  );
  let unconfirmedForms = sampleForms;
  for (const {wordId} of homonyms) {
    const {forms} = await dictionary.getParadigm(wordId);
    const referenceForms = new Set(forms.map(formatForm));
    const differences = sampleForms.filter(form => !referenceForms.has(form));
    if (differences.length < unconfirmedForms.length) {
      unconfirmedForms = differences;
    }
  }
  return unconfirmedForms;
}

async function compareEntry(entry, levels) {
  const sampleForms = listSampleForms(entry);
  const unconfirmedForms = await findUnconfirmedForms(entry.lemma, sampleForms);
  if (unconfirmedForms.length > 0) {
    console.log(`${entry.lemma}: unconfirmed ${unconfirmedForms.join(', ')}`);
  }

  const referenceLevels = levels
    .findByLemma(entry.lemma)
    .map(word => word.cefr);
  const hasWrongLevel =
    entry.cefr !== null && !referenceLevels.includes(entry.cefr);
  if (hasWrongLevel) {
    console.log(
      `${entry.lemma}: level ${entry.cefr}, expected ${referenceLevels.join(' or ') || 'none'}`,
    );
  }
  return {sampleForms, unconfirmedForms, hasWrongLevel};
}

const levels = await levelIndex.load();
const results = await Promise.all(
  sample.entries.map(entry => compareEntry(entry, levels)),
);
const formCount = results.flatMap(result => result.sampleForms).length;
const unconfirmedCount = results.flatMap(
  result => result.unconfirmedForms,
).length;
const wrongLevelCount = results.filter(result => result.hasWrongLevel).length;

console.log(
  `${results.length} entries, ${formCount - unconfirmedCount} of ${formCount} forms confirmed, ${wrongLevelCount} levels differ`,
);
process.exitCode = unconfirmedCount + wrongLevelCount > 0 ? 1 : 0;
