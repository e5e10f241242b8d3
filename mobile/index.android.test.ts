import { native } from '@test/entry/fakeNativeModules';

import { completeTrip } from '@test/entry/completeTrip';

test('the production entry completes a trip on Android', async () => {
  const { Alarm, notifee } = native;

  await completeTrip();

  const android = { fullScreenAction: { launchActivity: 'default' } };
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ title: 'New hire from Fathima', android }],
    [{ title: 'You got the hire', android }],
  ]);
  expect(Alarm.startRingtone).toHaveBeenCalledWith('horn', 1, 30_000);
  expect(Alarm.playEventSound).toHaveBeenCalledWith('win', 7200);
});
