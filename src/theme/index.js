export * from './metrics.js';
export * from './typography.js';
export {useColors} from './useColors.js';
