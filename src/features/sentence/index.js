export {default as SentenceScreen} from './SentenceScreen.js';
