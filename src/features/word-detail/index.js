export {useGrammarLabels} from './useGrammarLabels.js';
