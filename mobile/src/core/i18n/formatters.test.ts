import { act, renderHook } from '@testing-library/react-native';

import { getFormatters, useFormatters } from './formatters';
import { i18n, LANGUAGES } from './i18n';

const NOW = '2027-01-08T09:41:00+05:30';
const formatters = getFormatters();

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

beforeEach(() => i18n.changeLanguage('en'));

it.each([
  [0, 'Rs. 0'],
  [1250, 'Rs. 1,250'],
  [1_234_567, 'Rs. 1,234,567'],
  [-38, '− Rs. 38'],
])('formats %d rupees as %s', (amountLkr, expected) => {
  expect(normalizeSpaces(formatters.formatMoney(amountLkr))).toBe(expected);
});

it.each([
  [204, '200 m'],
  [996, '1 km'],
  [3140, '3.1 km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(normalizeSpaces(formatters.formatDistance(distanceM))).toBe(expected);
});

it.each([
  [0.2, '1 min'],
  [59.7, '1 h'],
  [65, '1 h 5 min'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(normalizeSpaces(formatters.formatDuration(durationMin))).toBe(expected);
});

it.each([
  [166_000, '2:46'],
  [1, '0:01'],
  [-5000, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatters.formatCountdown(remainingMs)).toBe(expected);
});

it('formats a rate without floating-point error', () => {
  expect(formatters.formatPercent(0.145)).toBe('14.5%');
});

it('groups the digits of a Sri Lankan number', () => {
  expect(normalizeSpaces(formatters.formatPhone('+94771234567'))).toBe('+94 77 123 4567');
});

it.each([
  ['2027-01-07T18:31:00Z', '12:01 am'],
  ['2027-01-08T10:30:00+04:00', '12:00 pm'],
])('formats %s in Colombo time as %s', (time, expected) => {
  expect(normalizeSpaces(formatters.formatTime(time))).toBe(expected);
});

it.each([
  ['2027-01-07T18:31:00Z', 'Today'],
  ['2027-01-07T18:29:00Z', 'Yesterday'],
  ['2027-01-01', 'Fri 1 Jan'],
])('heads the Colombo day of %s with %s', (time, expected) => {
  expect(normalizeSpaces(formatters.formatDayHeading(time, NOW))).toBe(expected);
});

it.each([
  ['2027-01-09T04:11:00Z', 'tomorrow, 9:41 am'],
  ['2027-01-10T04:11:00Z', 'Sun 10 Jan, 9:41 am'],
])('formats %s relative to now as %s', (time, expected) => {
  expect(normalizeSpaces(formatters.formatRelativeTime(time, NOW))).toBe(expected);
});

it.each([
  ['2027-01-08', '2027-01-08', '8 Jan'],
  ['2027-01-04', '2027-01-10', '4 – 10 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('formats the range from %s to %s as %s', (firstDate, lastDate, expected) => {
  expect(normalizeSpaces(formatters.formatDateRange(firstDate, lastDate))).toBe(expected);
});

it.each(LANGUAGES)('allows no line break inside a figure in %s', async (language) => {
  await i18n.changeLanguage(language);

  const figures = [
    formatters.formatMoney(1250),
    formatters.formatMoney(-38),
    formatters.formatDistance(200),
    formatters.formatDistance(3140),
    formatters.formatDuration(9),
    formatters.formatDuration(60),
    formatters.formatTime(NOW),
    formatters.formatPhone('+94771234567'),
  ];

  expect(figures.filter((figure) => figure.includes(' '))).toEqual([]);
});

it('follows a language change outside React', async () => {
  await i18n.changeLanguage('si');

  expect(normalizeSpaces(formatters.formatMoney(1250))).toBe('රු. 1,250');
});

it('renders a component again after a language change', async () => {
  const { result } = renderHook(() => useFormatters().formatMoney(1250));

  await act(() => i18n.changeLanguage('ta'));

  expect(normalizeSpaces(result.current)).toBe('ரூ. 1,250');
});
