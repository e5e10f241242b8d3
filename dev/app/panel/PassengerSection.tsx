import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { getDistanceM } from '@/core/geo/geometry';
import type { Driver, Location, RideRequest, Stop, Trip } from '@/core/http/generated/types.gen';

import type { RequestOptions } from '../api/passengerApi';
import { ActionButton, ButtonGroup, Label, Section, Toggle } from './controls';
import { usePanel } from './panelContext';

const FIRST_NAMES = ['Fathima', 'Nuwan', 'Rizwan', 'Kavitha', 'Dilani'];
const PICKUP_CANDIDATE_COUNT = 5;

/** Outside React, because the drawer unmounts the panel while the driver bids. */
const sentRequests = createStore<{ ids: string[] }>(() => ({ ids: [] }));

function pickRandom<Item>(items: Item[]): Item | undefined {
  return items[Math.floor(Math.random() * items.length)];
}

/** Picks one of the landmarks nearest to `origin` as the pickup, and a farther one as the drop-off. */
function pickStops(landmarks: Stop[], origin: Location): RequestOptions {
  const sorted = [...landmarks].sort(
    (first, second) => getDistanceM(origin, first) - getDistanceM(origin, second),
  );
  return {
    pickup: pickRandom(sorted.slice(0, PICKUP_CANDIDATE_COUNT)),
    dropoff: pickRandom(sorted.slice(PICKUP_CANDIDATE_COUNT)),
  };
}

export function PassengerSection({ driver, trip }: { driver?: Driver; trip?: Trip }): ReactNode {
  const { dev, passenger, phone } = usePanel();
  const requestIds = useStore(sentRequests, ({ ids }) => ids);
  const origin = driver?.online && !trip && driver.lastLocation;
  const canCancelTrip = trip && trip.state !== 'in_progress';

  async function sendRequest(location: Location): Promise<RideRequest> {
    const { data: landmarks } = await dev.listLandmarks();
    const request = await passenger.sendRequest({
      ...pickStops(landmarks, location),
      firstName: pickRandom(FIRST_NAMES),
      vehicleType: driver?.vehicleType,
    });
    sentRequests.setState(({ ids }) => ({ ids: [...ids, request.id] }));
    return request;
  }

  return (
    <Section title="Passenger">
      <SimulatorToggle />
      {!driver?.online && (
        <Label variant="caption" color="textSecondary">
          Go online to receive requests.
        </Label>
      )}
      <ButtonGroup>
        <ActionButton label="Send a request" action={origin && (() => sendRequest(origin))} />
        <ActionButton
          label="Push a test alert"
          action={origin && (() => sendRequest(origin).then(phone.pushRequest))}
        />
        <ActionButton
          label="Cancel the trip"
          action={
            canCancelTrip && (() => passenger.cancelRequest({ path: { id: trip.requestId } }))
          }
        />
      </ButtonGroup>
      {requestIds.map((requestId) => (
        <OpenRequest key={requestId} requestId={requestId} />
      ))}
    </Section>
  );
}

function SimulatorToggle(): ReactNode {
  const { dev } = usePanel();
  const { data: isEnabled = false } = useQuery({
    queryKey: ['passengerSimulator'],
    queryFn: async () => (await dev.getSimulatorState()).data.isEnabled,
  });
  const { mutate } = useMutation({
    mutationFn: (value: boolean) => dev.setSimulatorState({ body: { isEnabled: value } }),
  });
  return (
    <Toggle label="Automatic passengers" value={isEnabled} onChange={(value) => mutate(value)} />
  );
}

function OpenRequest({ requestId }: { requestId: string }): ReactNode {
  const { passenger } = usePanel();
  const { data } = useQuery({
    queryKey: ['request', requestId],
    queryFn: async () => (await passenger.getRequest({ path: { id: requestId } })).data,
    enabled: ({ state }) => !state.data || state.data.request.status === 'open',
  });
  if (data?.request.status !== 'open') return null;

  const { passengerFirstName, pickup, dropoff } = data.request;
  const bid = data.bids.find(({ status }) => status === 'open');
  return (
    <>
      <Label>
        {passengerFirstName}: {pickup.label} to {dropoff.label}
      </Label>
      <ButtonGroup>
        <ActionButton
          label={bid ? `Accept Rs. ${bid.fareLkr}` : 'No bid yet'}
          action={bid && (() => passenger.acceptBid({ path: { id: bid.id } }))}
        />
        <ActionButton
          label="Cancel"
          action={() => passenger.cancelRequest({ path: { id: requestId } })}
        />
      </ButtonGroup>
    </>
  );
}
