import { flushPromises, launchApp } from '@test/launchApp';

const emergencyContact = { name: 'Rizna', phone: '+94771112233' };

async function launchWithUnansweredDeletion() {
  const app = await launchApp();
  app.services.preferences.update({ emergencyContact });
  app.server.setReachable(false);
  await expect(app.services.account.deleteAccount()).rejects.toThrow();
  return app;
}

test('a deletion whose response was lost still removes the emergency contact', async () => {
  const { services, server } = await launchWithUnansweredDeletion();

  server.isTokenValid = false;
  server.setReachable(true);
  await flushPromises();

  expect(services.preferences.store.getState().emergencyContact).toBeNull();
});

test('a deletion that never arrived is not confirmed by a later 401', async () => {
  const { services, server } = await launchWithUnansweredDeletion();
  server.setReachable(true);
  await flushPromises();

  server.isTokenValid = false;
  await services.connection.resync();

  expect(services.preferences.store.getState().emergencyContact).toEqual(emergencyContact);
});
