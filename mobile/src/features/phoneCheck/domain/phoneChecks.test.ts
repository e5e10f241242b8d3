import { listPhoneChecks } from './phoneChecks';

test('a requirement that the platform lacks is not checked', () => {
  expect(listPhoneChecks({ notifications: false }, 1)).toEqual([
    { requirement: 'notifications', isMet: false },
    { requirement: 'ringtoneVolume', isMet: true },
  ]);
});

test.each([0, 0.1])('a ringtone volume of %d fails the check', (volume) => {
  expect(listPhoneChecks({}, volume)).toEqual([{ requirement: 'ringtoneVolume', isMet: false }]);
});
