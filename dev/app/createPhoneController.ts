import { decodePolyline } from '@/core/geo/geometry';
import type { Location } from '@/core/http/generated/types.gen';
import type { Services } from '@/shell/services';

import { DriverApi } from './api/driverApi';
import type { FakePhone } from './fakes/fakePhone';
import { findWrongTurn } from './fakes/wrongTurn';
import type { PhoneController } from './phoneController';

export function createPhoneController(phone: FakePhone, services: Services): PhoneController {
  const { conditions, output, vehicle } = phone;

  function getToken(): string | null {
    const session = services.auth.store.getState();
    return session.status === 'signed_in' ? session.token : null;
  }

  async function findPath(destination: Location): Promise<Location[]> {
    const { location, headingDeg } = conditions.getState();
    const api = new DriverApi(phone.configuration.apiUrl, getToken() ?? '');
    const route = await api.findRoute(
      location,
      destination,
      output.getState().isDriving ? headingDeg : undefined,
    );
    return decodePolyline(route.polyline);
  }

  async function takeWrongTurn(destination: Location): Promise<void> {
    const route = await findPath(destination);
    vehicle.driveAlong(await findWrongTurn(conditions.getState().location, route, findPath));
  }

  return {
    conditions,
    output,
    trips: services.trip.store,
    getToken,
    setLocation: (location) => vehicle.setLocation(location),
    driveTo: async (destination) => vehicle.driveAlong(await findPath(destination)),
    takeWrongTurn,
    stopDriving: () => vehicle.stopDriving(),
    pushRequest: (request) => phone.events.emit('message', request),
    dismissNotification: () => phone.events.emit('dismiss'),
    setPreferences: services.preferences.update,
  };
}
