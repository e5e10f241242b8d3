import { randomUUID } from 'expo-crypto';

import { ruler, toLocation, toPoint } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';
import type {
  Bid,
  Driver,
  Location,
  RideRequest,
  Settings,
  Trip,
} from '@/core/http/generated/types.gen';

export const DRIVER_ID = '11111111-1111-4111-8111-111111111111';
export const OTHER_DRIVER_ID = '55555555-5555-4555-8555-555555555555';
export const PICKUP = { lat: 7.369782, lng: 80.615203, label: 'Grand Mosque' };
export const DROPOFF = { lat: 7.377853, lng: 80.63423, label: 'Deegala Temple' };

export const SETTINGS: Settings = {
  commissionRate: 0.1,
  baseFareLkr: 100,
  tukRatePerKmLkr: 80,
  bikeRatePerKmLkr: 50,
  durationFactor: 1.7,
  officePhone: '+94812300000',
  onCallPhone: '+94700000119',
};

export function getTimeAfter(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function moveNorth(location: Location, distanceM: number) {
  return toLocation(ruler.destination(toPoint(location), distanceM, 0));
}

export function buildFix({ lat, lng }: Location, overrides?: Partial<LocationFix>): LocationFix {
  const reading = { accuracyM: 5, speedMps: 6, headingDeg: 0, isMocked: false };
  return { lat, lng, at: Date.now(), ...reading, ...overrides };
}

export function buildDriver(overrides?: Partial<Driver>): Driver {
  return {
    id: DRIVER_ID,
    phone: '+94771234567',
    name: 'Mohamed Rifkan',
    vehicleType: 'tuk',
    plate: 'CP AAB-4821',
    photoUrl: `/drivers/${DRIVER_ID}/photo`,
    status: 'approved',
    online: true,
    declineStreak: 0,
    cancellationTimes: [],
    submittedAt: getTimeAfter(0),
    version: 1,
    ...overrides,
  };
}

export function buildRequest(overrides?: Partial<RideRequest>): RideRequest {
  return {
    id: randomUUID(),
    passengerFirstName: 'Fathima',
    passengerVerified: true,
    passengerPhoneMasked: '+9477*****67',
    pickup: PICKUP,
    dropoff: DROPOFF,
    vehicleType: 'tuk',
    createdAt: getTimeAfter(0),
    expiresAt: getTimeAfter(90_000),
    status: 'open',
    distanceKm: 3.1,
    durationMin: 9,
    polyline: 'cl~k@_d`kNmq@}uB',
    isApproximate: false,
    suggestedFare: { minLkr: 278, maxLkr: 452, defaultLkr: 350 },
    pickupDistanceKm: 0.7,
    ...overrides,
  };
}

export function buildBid(overrides?: Partial<Bid>): Bid {
  return {
    id: randomUUID(),
    requestId: randomUUID(),
    driverId: DRIVER_ID,
    fareLkr: 380,
    createdAt: getTimeAfter(0),
    status: 'open',
    ...overrides,
  };
}

export function buildTrip(overrides?: Partial<Trip>): Trip {
  return {
    id: randomUUID(),
    tripNumber: 1042,
    requestId: randomUUID(),
    driverId: DRIVER_ID,
    passengerFirstName: 'Fathima',
    passengerVerified: true,
    contactPhone: '+94777654321',
    pickup: PICKUP,
    dropoff: DROPOFF,
    fareLkr: 500,
    commissionRate: 0.1,
    commissionLkr: 50,
    netLkr: 450,
    state: 'to_pickup',
    distanceKm: 3.1,
    pickupDistanceKm: 1.2,
    durationMin: 9,
    routePolyline: 'cl~k@_d`kNmq@}uB',
    timestamps: { accepted: getTimeAfter(0) },
    version: 1,
    ...overrides,
  };
}
