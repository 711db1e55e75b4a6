import {TRANSLATION_LANGUAGES} from '../../languages.js';
import {getGrammar} from './getGrammar.js';

describe.each(TRANSLATION_LANGUAGES.filter(lang => lang !== 'en'))(
  '%s',
  lang => {
    test.each(['words', 'relations', 'constructionVerbs'])(
      'has the same %s as English',
      table => {
        const listKeys = code => Object.keys(getGrammar(code)[table]).sort();

        expect(listKeys(lang)).toEqual(listKeys('en'));
      },
    );
  },
);
