import type { Language } from '@/core/http/generated/types.gen';

/** Each name is in its own language, so that a driver finds it whatever the app's language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ta: 'தமிழ்',
  si: 'සිංහල',
  en: 'English',
};
