/**
 * Requests with a higher number start first. The gaps let a caller order its
 * own requests: a sentence subtracts the token index from `interactive`.
 */
export const REQUEST_PRIORITY = {
  interactive: 2000,
  visible: 1000,
  background: 0,
};
