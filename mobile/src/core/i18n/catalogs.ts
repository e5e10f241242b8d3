import { en } from './locales/en';
import { si } from './locales/si';
import { ta } from './locales/ta';

/** A language has one file for each feature. A top-level key must occur in only one of them. */
export const catalogs = {
  en: { translation: en },
  ta: { translation: ta },
  si: { translation: si },
};
