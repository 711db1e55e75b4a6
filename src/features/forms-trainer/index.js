export {default as FormsRoundScreen} from './FormsRoundScreen.js';
export {default as FormsSetupScreen} from './FormsSetupScreen.js';
