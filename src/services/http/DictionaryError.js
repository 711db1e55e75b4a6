/**
 * A failed dictionary lookup. kind is one of: 'offline', 'timeout',
 * 'unreachable', 'unauthorized', 'rateLimited', 'server', 'malformed',
 * 'notFound', 'cancelled'.
 */
export class DictionaryError extends Error {
  constructor(kind, message = `Dictionary lookup failed: ${kind}`) {
    super(message);
    this.name = 'DictionaryError';
    this.kind = kind;
  }
}
