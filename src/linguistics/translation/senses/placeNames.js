import {TRANSLATION_LANGUAGES} from '../../languages.js';
import {getEntry} from '../tables.js';

// The dictionary often translates a country only into English. These are the
// ones that the app's learners read most, in the order of TRANSLATION_LANGUAGES.
const PLACE_NAMES = {
  Eesti: 'Estonia Эстония Естонія Estonie Estland',
  Euroopa: 'Europe Европа Європа Europe Europa',
  Inglismaa: 'England Англия Англія Angleterre England',
  Leedu: 'Lithuania Литва Литва Lituanie Litauen',
  Läti: 'Latvia Латвия Латвія Lettonie Lettland',
  Prantsusmaa: 'France Франция Франція France Frankreich',
  Rootsi: 'Sweden Швеция Швеція Suède Schweden',
  Saksamaa: 'Germany Германия Німеччина Allemagne Deutschland',
  Soome: 'Finland Финляндия Фінляндія Finlande Finnland',
  Ukraina: 'Ukraine Украина Україна Ukraine Ukraine',
  Venemaa: 'Russia Россия Росія Russie Russland',
};

/** Returns the name of lemma in lang, or undefined if it is not built in. */
export const findPlaceName = (lemma, lang) =>
  getEntry(PLACE_NAMES, lemma)?.split(' ')[TRANSLATION_LANGUAGES.indexOf(lang)];
