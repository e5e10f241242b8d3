import en from './locales/en.json';
import si from './locales/si.json';
import ta from './locales/ta.json';

export const catalogs = {
  en: { translation: en },
  ta: { translation: ta },
  si: { translation: si },
};
