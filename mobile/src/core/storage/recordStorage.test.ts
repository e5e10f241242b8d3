import { createFakeStorage } from '@test/fakeDevice';
import { z } from 'zod';

import { createRecordStorage, removeDriverRows } from './recordStorage';

const RECORD = {
  name: 'odometer',
  version: 2,
  schema: z.object({ distanceM: z.number().default(0), unit: z.string().default('km') }),
  migrate: ({ distanceKm }) => ({ distanceM: distanceKm * 1000 }),
};

function createScope(row) {
  const storage = createFakeStorage(new Map([[RECORD.name, JSON.stringify(row)]]));
  const reportError = jest.fn();
  const scope = createRecordStorage(storage, reportError).driver;
  return { scope, store: scope.addRecord(RECORD), storage, reportError };
}

test('a row of an earlier version is migrated', async () => {
  const { scope, store } = createScope({ version: 1, state: { distanceKm: 3 } });

  await scope.open();

  expect(store.getState().distanceM).toBe(3000);
});

test('a field that the row lacks gets its default', async () => {
  const { scope, store } = createScope({ version: 2, state: { distanceM: 5 } });

  await scope.open();

  expect(store.getState()).toEqual({ distanceM: 5, unit: 'km' });
});

test.each([
  ['an invalid field', { version: 2, state: { distanceM: '5' } }],
  ['an unknown version', { version: 3, state: { distanceM: 5 } }],
])('a row with %s is reported', async (_, row) => {
  const { scope, reportError } = createScope(row);

  await scope.open();

  expect(reportError).toHaveBeenCalledWith(expect.any(z.ZodError));
});

test('a row that could not be read is not overwritten by loading', async () => {
  const { scope, storage } = createScope({ version: 2, state: { distanceM: 5 } });
  storage.getItem.mockRejectedValueOnce(new Error('The database is locked.'));

  await scope.open();

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a scope that is closed while it loads keeps its initial state', async () => {
  const { scope, store } = createScope({ version: 2, state: { distanceM: 5 } });

  const opening = scope.open();
  scope.close();
  await opening;

  expect(store.getState().distanceM).toBe(0);
});

test('a closed scope writes nothing', async () => {
  const { scope, storage } = createScope({ version: 2, state: { distanceM: 5 } });
  await scope.open();
  scope.close();

  scope.reset();

  expect(storage.setItem).not.toHaveBeenCalled();
});

test("removing a driver's rows keeps those of the phone and of other drivers", async () => {
  const expectedKeys = ['preferences', 'drivers/b/sos', 'syncQueue/v1/b/1'];
  const keys = [...expectedKeys, 'drivers/a/sos', 'syncQueue/v1/a/1'];
  const storage = createFakeStorage(new Map(keys.map((key) => [key, '{}'])));

  await removeDriverRows(storage, 'a');

  expect(await storage.getAllKeys()).toEqual(expectedKeys);
});
