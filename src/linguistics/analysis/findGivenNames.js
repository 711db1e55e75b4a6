import {declineNominal} from '../function-words/declineNominal.js';
import {createAnalysis, NAME_PROPERTIES} from './createAnalysis.js';

// Nominative, genitive and partitive of common given names that are spelled
// like an ordinary word: "Mari" (berry), "Anna" (give), "Toomas" (bringing).
const GIVEN_NAMES = `
  Anna Anna Annat, Anne Anne Annet, Ants Antsu Antsu, Anu Anu Anut,
  Jaak Jaagu Jaaku, Jaan Jaani Jaani, Juku Juku Jukut, Jüri Jüri Jürit,
  Kadri Kadri Kadrit, Kalle Kalle Kallet, Kati Kati Katit, Liis Liisi Liisi,
  Liisa Liisa Liisat, Malle Malle Mallet, Mari Mari Marit, Mart Mardi Marti,
  Mati Mati Matit, Peeter Peetri Peetrit, Tom Tomi Tomi, Toomas Tooma Toomast`;

const NAME_FORMS = GIVEN_NAMES.trim()
  .split(/,\s+/)
  .flatMap(Sg =>
    declineNominal({Sg}).map(form => ({...form, lemma: Sg.split(' ')[0]})),
  );

/** Returns the analyses of a capitalised surface as a common given name. */
export function findGivenNames(surface) {
  return NAME_FORMS.filter(({value}) => value === surface).map(
    ({lemma, code}) =>
      createAnalysis({lemma, formCode: code, ...NAME_PROPERTIES}),
  );
}
