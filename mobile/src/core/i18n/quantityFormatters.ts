import type { TFunction } from 'i18next';

/** No-break spaces keep each number on one line with its unit. */
export interface QuantityFormatters {
  /** "1,250" */
  formatNumber: (value: number) => string;
  /** "Rs. 1,250", or "− Rs. 38" for a negative amount. */
  formatMoney: (amountLkr: number) => string;
  /** "850 m" in steps of 10 m, or "3.1 km". */
  formatDistance: (distanceM: number) => string;
  /** "9 min" or "1 h 5 min". The minimum is one minute. */
  formatDuration: (durationMin: number) => string;
  /** "2:46". It rounds up, so "0:00" means that the deadline has passed. */
  formatCountdown: (remainingMs: number) => string;
  /** "17.5%" for 0.175. */
  formatPercent: (fraction: number) => string;
  /** "+94 77 123 4567". Any other kind of number is returned unchanged. */
  formatPhone: (phone: string) => string;
}

function formatNumber(value: number): string {
  // Intl would group Tamil amounts in lakhs, and is slow on Hermes.
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 10_000) / 100}%`;
}

function formatPhone(phone: string): string {
  return phone.replace(/^\+94(\d{2})(\d{3})(\d{4})$/, '+94\u00A0$1\u00A0$2\u00A0$3');
}

export function createQuantityFormatters(t: TFunction): QuantityFormatters {
  function formatMoney(amountLkr: number): string {
    const roundedLkr = Math.round(amountLkr);
    const amount = formatNumber(Math.abs(roundedLkr));
    return t(roundedLkr < 0 ? 'format.negativeMoney' : 'format.money', { amount });
  }

  function formatDistance(distanceM: number): string {
    const roundedM = Math.round(distanceM / 10) * 10;
    if (roundedM < 1000) return t('format.meters', { value: roundedM });
    return t('format.kilometers', { value: Math.round(distanceM / 100) / 10 });
  }

  function formatDuration(durationMin: number): string {
    const totalMinutes = Math.max(1, Math.round(durationMin));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('format.minutes', { minutes });
    if (minutes === 0) return t('format.hours', { hours });
    return t('format.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatNumber,
    formatMoney,
    formatDistance,
    formatDuration,
    formatCountdown,
    formatPercent,
    formatPhone,
  };
}
