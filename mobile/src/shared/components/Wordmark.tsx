import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

const NAME_PREFIX = 'Aku';
const NAME_SUFFIX = 'Hire';

/** The product's name and tagline, for a `brand` background. */
export function Wordmark({ align = 'left' }: { align?: 'left' | 'center' }): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <Text variant="figureHero" color="onBrand" align={align} allowFontScaling={false}>
        {NAME_PREFIX}
        <Text variant="figureHero" color="accent" allowFontScaling={false}>
          {NAME_SUFFIX}
        </Text>
      </Text>
      <Text color="onBrandSecondary" align={align} allowFontScaling={false}>
        {t('common.tagline')}
      </Text>
    </View>
  );
}
