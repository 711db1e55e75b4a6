import {useQuery} from '@tanstack/react-query';
import {getPrincipalParts} from '../../linguistics/paradigm/forms.js';
import {useServices} from '../../services/hooks/index.js';
import {REQUEST_PRIORITY} from '../../services/http/requestPriority.js';

// These limits keep a proverb from costing dozens of requests.
const MAX_COMPONENT_COUNT = 4;
const MAX_HEADWORD_COUNT = 2;

async function loadComponentForms(dictionary, component, options) {
  const headwords = await dictionary.searchForm(component, options);
  const paradigms = await Promise.all(
    headwords
      .slice(0, MAX_HEADWORD_COUNT)
      .map(({wordId}) => dictionary.getParadigm(wordId, options)),
  );
  return paradigms.flatMap(paradigm => paradigm.forms);
}

/**
 * Returns the forms to emphasise in the examples of word. An expression with no
 * paradigm uses those of its components, so that "jalgu selga võtma" is found in
 * "võtsime jalad selga".
 */
export function useExampleForms(word) {
  const {dictionary} = useServices();
  const components = word.lemma.split(' ');
  const isShortExpression =
    components.length > 1 && components.length <= MAX_COMPONENT_COUNT;
  const hasExamples = word.senses.some(sense => sense.examples.length > 0);

  const {data: componentForms} = useQuery({
    queryKey: ['wordDetail', 'componentForms', word.lemma],
    queryFn: async ({signal}) => {
      const options = {signal, priority: REQUEST_PRIORITY.visible};
      const formLists = await Promise.all(
        components.map(component =>
          loadComponentForms(dictionary, component, options),
        ),
      );
      return formLists.flat();
    },
    enabled:
      isShortExpression && hasExamples && getPrincipalParts(word).length === 0,
  });

  return componentForms ?? word.forms;
}
