import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { decodePolyline, ruler, toLocation, toPoint } from '@/core/geo/geometry';
import type { Driver, Location, Trip } from '@/core/http/generated/types.gen';

import { AccountButtons } from './AccountButtons';
import { ActionButton, ButtonGroup, Label, Row, Section } from './controls';
import { CorrectionButtons } from './CorrectionButtons';
import { usePanel } from './panelContext';

const PAYMENT_LKR = 500;
const REJECTION = { reason: 'The plate is not visible in the photo.' };
const BLOCK = { reason: 'A complaint is under review.' };
const MAIN_ROAD_LOCATION: Location = { lat: 7.369314, lng: 80.617231 };

/** Returns the middle of the trip's planned route, or a point on the A9 without a trip. */
function getClosureLocation(trip?: Trip): Location {
  if (!trip) return MAIN_ROAD_LOCATION;
  const line = decodePolyline(trip.routePolyline).map(toPoint);
  return toLocation(ruler.along(line, ruler.lineDistance(line) / 2));
}

export function OperatorSection({ driver, trip }: { driver?: Driver; trip?: Trip }): ReactNode {
  const { operator } = usePanel();
  const path = { id: driver?.id ?? '' };

  return (
    <Section title="Office">
      <Row label={driver?.name ?? 'No registered driver'}>
        <Label variant="smallStrong">
          {driver && `${driver.status}, ${driver.online ? 'online' : 'offline'}`}
        </Label>
      </Row>
      <ButtonGroup>
        <ActionButton
          label="Approve"
          action={driver?.status === 'pending' && (() => operator.approveDriver({ path }))}
        />
        <ActionButton
          label="Reject"
          action={
            driver?.status === 'pending' && (() => operator.rejectDriver({ path, body: REJECTION }))
          }
        />
        {driver?.status === 'blocked' ? (
          <ActionButton label="Unblock" action={() => operator.unblockDriver({ path })} />
        ) : (
          <ActionButton
            label="Block"
            action={
              driver?.status === 'approved' && (() => operator.blockDriver({ path, body: BLOCK }))
            }
          />
        )}
      </ButtonGroup>
      <ButtonGroup>
        <ActionButton
          label="Close a road"
          action={() => operator.closeRoad({ location: getClosureLocation(trip) })}
        />
        <ActionButton label="Reopen roads" action={() => operator.reopenRoads()} />
        <ActionButton
          label={`Record a payment of Rs. ${PAYMENT_LKR}`}
          action={
            driver &&
            (() =>
              operator.recordPayment({ path, body: { id: randomUUID(), amountLkr: PAYMENT_LKR } }))
          }
        />
      </ButtonGroup>
      <CorrectionButtons driver={driver} />
      <AccountButtons driver={driver} />
    </Section>
  );
}
