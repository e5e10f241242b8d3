import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { i18n } from './i18n';
import { createQuantityFormatters, type QuantityFormatters } from './quantityFormatters';

export type Formatters = QuantityFormatters & DateFormatters;

/** For code outside React. The formatters use the language of `t`, by default the current one. */
export function getFormatters(t: TFunction = i18n.t): Formatters {
  return { ...createQuantityFormatters(t), ...createDateFormatters(t) };
}

/** Returns the current language's formatters, and renders the caller when the language changes. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  return useMemo(() => getFormatters(t), [t]);
}
