import {sortByEstonianAlphabet} from '../../linguistics/estonianAlphabet.js';
import {compareKeys} from '../../linguistics/sortByKey.js';

/** Returns the favorites of level (null for all), in order: 'alphabet' or 'date'. */
export function selectFavorites(favorites, {level, order}) {
  const matches = favorites.filter(({cefr}) => !level || cefr === level);
  return order === 'alphabet'
    ? sortByEstonianAlphabet(matches)
    : matches.sort((a, b) => compareKeys(b.addedAt, a.addedAt));
}
