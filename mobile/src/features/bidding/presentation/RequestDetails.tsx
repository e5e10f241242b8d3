import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PassengerNote } from '@/shared/components/PassengerNote';

import type { RequestPreview } from '../domain/requestPreview';
import { RequestLegs } from './RequestLegs';
import { StatusLine } from './StatusLine';

interface RequestDetailsProps extends RequestPreview {
  isCompact?: boolean;
}

export function RequestDetails({
  request,
  pickupLeg,
  tripClosure,
  isCompact,
}: RequestDetailsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {tripClosure && (
        <StatusLine
          tone="danger"
          icon="warning"
          message={t(`alert.closure.${tripClosure.part}`, { label: tripClosure.closure.label })}
        />
      )}
      <RequestLegs request={request} pickupLeg={pickupLeg} isCompact={isCompact} />
      <PassengerNote note={request.note} />
    </>
  );
}
