import { formatCoordinates } from '@/core/geo/formatCoordinates';
import type { CreateSosAlertBody, Driver, Location } from '@/core/http/generated/types.gen';
import { toColomboTime } from '@/core/i18n/colomboTime';

/** A message states the time of a location that is older than this. */
const MAX_LOCATION_AGE_MS = 2 * 60_000;

export function createMapUrl(location: Location): string {
  return `https://maps.google.com/?q=${formatCoordinates(location)}`;
}

function formatTime(time: string): string {
  return toColomboTime(time).format('D MMM HH:mm');
}

/** Returns the SMS that the server sends for `alert`. It is English, whatever the app's language. */
export function formatOperatorMessage(driver: Driver, alert: CreateSosAlertBody): string {
  const { at, location, locatedAt = at } = alert;
  const heading = `AkuHire SOS ${formatTime(at)}: ${driver.name}, ${driver.plate}, ${driver.phone}.`;
  if (!location) return `${heading} Position unknown.`;
  if (Math.abs(Date.parse(at) - Date.parse(locatedAt)) > MAX_LOCATION_AGE_MS) {
    return `${heading} Position at ${formatTime(locatedAt)}: ${createMapUrl(location)}`;
  }
  return `${heading} ${createMapUrl(location)}`;
}
