import {DictionaryError} from '../http/DictionaryError.js';

/** Resolves to null when the dictionary lookup fails. Other errors pass through. */
export async function loadOptional(lookup) {
  try {
    return await lookup;
  } catch (error) {
    if (error instanceof DictionaryError) {
      return null;
    }
    throw error;
  }
}
