export const CACHE_KEY_PREFIX = 'cache:';

export const buildCacheKey = (kind, id) => `${CACHE_KEY_PREFIX}${kind}:${id}`;

export const getKeyKind = key => key.split(':', 2)[1];
