import notifee from '@notifee/react-native';
import { defineTask } from 'expo-task-manager';

import { registerPhoneHandlers } from './registerPhoneHandlers';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const handleBackgroundFixes = jest.fn();
const diagnostics = { reportError: jest.fn() };
const defaultErrorHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
  registerPhoneHandlers({ diagnostics, handleBackgroundFixes });
});

it('connects the location task to the services', async () => {
  const [, executor] = jest.mocked(defineTask).mock.lastCall;

  await executor({ data: { locations: [] }, error: null });

  expect(handleBackgroundFixes).toHaveBeenCalled();
});

it('registers one background notification handler', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it("passes an uncaught error to diagnostics and to React Native's handler", () => {
  const error = new Error('Uncaught.');

  ErrorUtils.getGlobalHandler()(error, true);

  expect(diagnostics.reportError).toHaveBeenCalledWith(error, true);
  expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
});
