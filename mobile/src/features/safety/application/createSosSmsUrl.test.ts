import { buildDriver, buildFix, PICKUP } from '@test/records';
import { Platform } from 'react-native';

import { createSosSmsUrl } from './createSosSmsUrl';

function getBody(url: string) {
  return new URLSearchParams(url.slice(url.indexOf('body='))).get('body');
}

test('the SMS has the plate and the timed position', () => {
  const fix = buildFix(PICKUP, { at: Date.parse('2027-01-08T09:41:00+05:30') });

  expect(getBody(createSosSmsUrl(buildDriver(), fix))).toMatch(
    /CP AAB-4821\. My location at 9:41\sam: https:\/\/maps\.google\.com\/\?q=7\.369782,80\.615203$/,
  );
});

test('without a fix, the SMS says that the position is unknown', () => {
  expect(getBody(createSosSmsUrl(buildDriver(), null))).toContain('can’t find my location');
});

test('URL syntax in a name stays text', () => {
  const name = 'A & B #1 ?x=%';

  expect(getBody(createSosSmsUrl(buildDriver({ name }), null))).toContain(name);
});

test.each([
  ['android', 'sms:+94771112233?body='],
  ['ios', 'sms:+94771112233&body='],
] as const)('on %s the URL starts with %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createSosSmsUrl(buildDriver(), null, '+94771112233')).toContain(expected);
});
