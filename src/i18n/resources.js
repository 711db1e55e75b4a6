import * as de from './locales/de/index.js';
import * as en from './locales/en/index.js';
import * as fr from './locales/fr/index.js';
import * as ru from './locales/ru/index.js';
import * as uk from './locales/uk/index.js';

export const resources = {en, ru, uk, fr, de};
