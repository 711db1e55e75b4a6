export {default as AudioButton} from './AudioButton.js';
export {capitalizeLabel} from './capitalizeLabel.js';
export {default as ExampleText} from './ExampleText.js';
export {default as GovernmentList} from './GovernmentList.js';
export {default as PrincipalParts} from './PrincipalParts.js';
export {useGrammarLabels} from './useGrammarLabels.js';
export {default as WordDetailScreen} from './WordDetailScreen.js';
export {default as WordDetailSheet} from './WordDetailSheet.js';
export {useTextMetrics} from './useTextMetrics.js';
