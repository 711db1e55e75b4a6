export const ESTONIAN = 'et';

/** Languages that Estonian is translated to and from, in display order. */
export const TRANSLATION_LANGUAGES = ['en', 'ru', 'uk', 'fr', 'de'];
