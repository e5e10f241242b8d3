import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components/IconButton';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';

import { SosActions } from './SosActions';

/** A floating map control that opens the SOS sheet. Its parent positions it. */
export function SosButton(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="floating"
        label={t('sos.buttonLabel')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="bodyStrong" color="danger" allowFontScaling={false}>
          {t('sos.button')}
        </Text>
      </IconButton>
      <Sheet isOpen={isSheetOpen} title={t('sos.title')} onClose={() => setIsSheetOpen(false)}>
        <SosActions />
      </Sheet>
    </>
  );
}
