import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';

import type { PhoneCheck } from '../domain/phoneChecks';
import { REQUIREMENT_ICONS } from './requirementIcons';

export function PhoneCheckRow({ requirement, isMet }: PhoneCheck): ReactNode {
  const { t } = useTranslation();
  const name = t(`phoneCheck.${requirement}.name`);
  const stateIcon = isMet ? (
    <Icon name="checkmark-circle" size={26} color="success" />
  ) : (
    <Icon name="alert-circle" size={26} color="danger" />
  );

  return (
    <View accessible aria-label={t(isMet ? 'phoneCheck.met' : 'phoneCheck.unmet', { name })}>
      <ListRow icon={REQUIREMENT_ICONS[requirement]} title={name} trailing={stateIcon} />
    </View>
  );
}
