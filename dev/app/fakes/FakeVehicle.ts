import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import { ruler, toLocation, toPoint, type Point } from '@/core/geo/geometry';
import type { LocationFix } from '@/core/geo/locationFix';
import type { Location } from '@/core/http/generated/types.gen';

import type { PhoneState } from './phoneState';

const FIX_INTERVAL_MS = 1000;
const KMH_PER_MPS = 3.6;
const ACCURACY_M = { good: 5, weak: 80 };
/** The heading is the bearing from the point this far back along the path. */
const HEADING_BASELINE_M = 8;

/** Moves the phone and emits one GPS fix a second. */
export class FakeVehicle {
  private readonly events = createNanoEvents<{ fix: (fix: LocationFix) => void }>();
  readonly watchFixes = (listener: (fix: LocationFix) => void): Unsubscribe =>
    this.events.on('fix', listener);
  private drive: { path: Point[]; progressM: number } | null = null;

  constructor(private readonly phone: PhoneState) {
    setInterval(() => {
      this.advanceAlongPath();
      this.emitFix();
    }, FIX_INTERVAL_MS);
  }

  /** Returns null without a GPS signal. */
  getFix(): LocationFix | null {
    const conditions = this.phone.conditions.getState();
    if (conditions.gpsSignal === 'none' || conditions.locationServices !== 'granted') return null;
    return {
      lat: conditions.location.lat,
      lng: conditions.location.lng,
      at: Date.now(),
      accuracyM: ACCURACY_M[conditions.gpsSignal],
      speedMps: this.drive ? conditions.speedKmh / KMH_PER_MPS : 0,
      headingDeg: this.drive ? conditions.headingDeg : null,
      isMocked: conditions.isLocationMocked,
    };
  }

  waitForFix(): Promise<LocationFix> {
    const currentFix = this.getFix();
    if (currentFix) return Promise.resolve(currentFix);
    return new Promise((resolve) => {
      const unsubscribe = this.watchFixes((fix) => {
        unsubscribe();
        resolve(fix);
      });
    });
  }

  setLocation(location: Location): void {
    this.stopDriving();
    this.phone.conditions.setState({ location });
    this.emitFix();
  }

  driveAlong(path: Location[]): void {
    this.drive = { path: path.map(toPoint), progressM: 0 };
    this.phone.output.setState({ isDriving: true });
  }

  stopDriving(): void {
    this.drive = null;
    this.phone.output.setState({ isDriving: false });
  }

  private advanceAlongPath(): void {
    if (!this.drive) return;
    const speedMps = this.phone.conditions.getState().speedKmh / KMH_PER_MPS;
    const lengthM = ruler.lineDistance(this.drive.path);
    const progressM = Math.min(this.drive.progressM + (speedMps * FIX_INTERVAL_MS) / 1000, lengthM);
    const point = ruler.along(this.drive.path, progressM);
    const bearingDeg = ruler.bearing(
      ruler.along(this.drive.path, progressM - HEADING_BASELINE_M),
      point,
    );
    this.drive.progressM = progressM;
    this.phone.conditions.setState({
      location: toLocation(point),
      headingDeg: (bearingDeg + 360) % 360,
    });
    if (progressM === lengthM) this.stopDriving();
  }

  private emitFix(): void {
    const fix = this.getFix();
    if (fix) this.events.emit('fix', fix);
  }
}
