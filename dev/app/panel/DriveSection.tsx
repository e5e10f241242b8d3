import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { TOWN_CENTER } from '@/core/geo/geometry';
import type { Stop, Trip } from '@/core/http/generated/types.gen';
import { isTripActive } from '@/features/trip/domain/tripRules';

import { ConditionChoice, ConditionToggle } from './conditionControls';
import { ActionButton, ButtonGroup, Label, Row, Section } from './controls';
import { usePanel } from './panelContext';

/** The server's track filter discards pings that imply more than 90 km/h. */
const SPEEDS_KMH = [20, 40, 60, 80];

function getNextStop(trip: Trip | null): Stop | undefined {
  if (!trip || !isTripActive(trip)) return undefined;
  return trip.state === 'in_progress' ? trip.dropoff : trip.pickup;
}

export function DriveSection(): ReactNode {
  const { phone } = usePanel();
  const nextStop = useStore(phone.trips, ({ currentTrip }) => getNextStop(currentTrip));
  const isDriving = useStore(phone.output, (output) => output.isDriving);

  return (
    <Section title="Vehicle">
      {Platform.OS !== 'web' && (
        <ConditionToggle label="Supply the position" name="isLocationSimulated" />
      )}
      <Row label="Next stop">
        <Label variant="smallStrong">{nextStop?.label ?? 'None'}</Label>
      </Row>
      <ButtonGroup>
        <ActionButton label="Drive to stop" action={nextStop && (() => phone.driveTo(nextStop))} />
        <ActionButton
          label="Take a wrong turn"
          action={nextStop && (() => phone.takeWrongTurn(nextStop))}
        />
        <ActionButton label="Stop" action={isDriving && phone.stopDriving} />
        <ActionButton
          label="Jump to stop"
          action={nextStop && (() => phone.setLocation(nextStop))}
        />
        <ActionButton label="To town" action={() => phone.setLocation(TOWN_CENTER)} />
      </ButtonGroup>
      <ConditionChoice
        label="Speed, km/h"
        name="speedKmh"
        options={SPEEDS_KMH.map((speedKmh) => [speedKmh, String(speedKmh)])}
      />
      <ConditionChoice
        label="GPS signal"
        name="gpsSignal"
        options={[
          ['good', 'Good'],
          ['weak', 'Weak'],
          ['none', 'No fix'],
        ]}
      />
      <ConditionToggle label="Mocked fixes" name="isLocationMocked" />
    </Section>
  );
}
