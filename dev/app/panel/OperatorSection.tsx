import type { ReactNode } from 'react';

import { decodePolyline, ruler, toLocation, toPoint } from '@/core/geo/geometry';
import type { Driver, Location, Trip } from '@/core/http/generated/types.gen';

import { ActionButton, ButtonGroup, Label, Row, Section } from './controls';
import { usePanel } from './panelContext';

const PAYMENT_LKR = 500;
const MAIN_ROAD_LOCATION: Location = { lat: 7.369314, lng: 80.617231 };

/** Returns the middle of the trip's planned route, or a point on the A9 without a trip. */
function getClosureLocation(trip?: Trip): Location {
  if (!trip) return MAIN_ROAD_LOCATION;
  const line = decodePolyline(trip.routePolyline).map(toPoint);
  return toLocation(ruler.along(line, ruler.lineDistance(line) / 2));
}

export function OperatorSection({ driver, trip }: { driver?: Driver; trip?: Trip }): ReactNode {
  const { operator } = usePanel();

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
          action={driver?.status === 'pending' && (() => operator.approveDriver(driver.id))}
        />
        <ActionButton
          label="Reject"
          action={driver?.status === 'pending' && (() => operator.rejectDriver(driver.id))}
        />
        {driver?.status === 'blocked' ? (
          <ActionButton label="Unblock" action={() => operator.unblockDriver(driver.id)} />
        ) : (
          <ActionButton
            label="Block"
            action={driver?.status === 'approved' && (() => operator.blockDriver(driver.id))}
          />
        )}
      </ButtonGroup>
      <ButtonGroup>
        <ActionButton
          label="Close a road"
          action={() => operator.createRoadClosure({ location: getClosureLocation(trip) })}
        />
        <ActionButton label="Reopen roads" action={() => operator.deleteRoadClosures()} />
        <ActionButton
          label={`Record a payment of Rs. ${PAYMENT_LKR}`}
          action={driver && (() => operator.recordPayment(driver.id, PAYMENT_LKR))}
        />
      </ButtonGroup>
    </Section>
  );
}
