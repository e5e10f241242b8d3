import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Sheet } from '@/shared/components/Sheet';

import { useSos } from '../application/sosService';
import { SosActions } from './SosActions';

/**
 * The root layout mounts this, so that no change of screen closes it. Its own portal keeps it above
 * every other sheet and the request alert.
 */
export function SosSheet(): ReactNode {
  const { t } = useTranslation();
  const { sheetStore } = useSos();
  const isOpen = useStore(sheetStore, (state) => state.isOpen);

  return (
    <PortalProvider>
      <Sheet
        isOpen={isOpen}
        title={t('sos.title')}
        onClose={() => sheetStore.setState({ isOpen: false })}
      >
        <SosActions />
      </Sheet>
    </PortalProvider>
  );
}
