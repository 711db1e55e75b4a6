export {default as SupporterBadge} from './SupporterBadge.js';
export {default as SupportSection} from './SupportSection.js';
