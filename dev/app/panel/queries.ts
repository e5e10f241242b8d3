import { useQuery } from '@tanstack/react-query';

import type { Driver, Trip } from '@/core/http/generated/types.gen';

import { DriverApi } from '../api/driverApi';
import { usePanel } from './panelContext';

/** Returns the server's record of the driver who is signed in to the app. */
export function useDriver(): Driver | undefined {
  const { apiUrl, operator, phone } = usePanel();
  const { data: token } = useQuery({ queryKey: ['token'], queryFn: phone.getToken });
  const { data: snapshot } = useQuery({
    queryKey: ['snapshot', token],
    queryFn: async () => (await new DriverApi(apiUrl, token ?? '').getMe()).data,
    // A call in the driver's session counts as presence, which would defeat a network cut.
    enabled: ({ state }) => Boolean(token) && !state.data?.driver,
  });
  const driverId = snapshot?.driver?.id ?? '';
  return useQuery({
    queryKey: ['driver', driverId],
    queryFn: async () => (await operator.getDriver({ path: { id: driverId } })).data,
    enabled: driverId !== '',
  }).data;
}

export function useActiveTrip(driver?: Driver): Trip | undefined {
  const { operator } = usePanel();
  const { data: trips } = useQuery({
    queryKey: ['trips'],
    queryFn: async () => (await operator.listTrips({ query: { state: 'active' } })).data.trips,
  });
  return trips?.find(({ driverId }) => driverId === driver?.id);
}
