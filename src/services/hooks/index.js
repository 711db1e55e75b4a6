export {useServices} from './ServicesContext.js';
export {default as ServicesProvider} from './ServicesProvider.js';
export {useCurrentTime} from './useCurrentTime.js';
export {useIsOnline} from './useIsOnline.js';
export {useLevelIndexSnapshot} from './useLevelIndexSnapshot.js';
export {useProgressiveQuery} from './useProgressiveQuery.js';
