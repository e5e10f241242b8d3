import { Networking } from 'react-native';

import { createNetwork } from '@/core/device/expo/network';
import { photoPicker } from '@/core/device/expo/photoPicker';
import { createApiClient } from '@/core/http/apiClient';

import { uploadDriverForm } from './uploadDriverForm';

// Jest omits React Native's XMLHttpRequest and FormData, which axios looks for as it loads.
jest.mock('axios', () => {
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  return jest.requireActual('axios');
});
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-image-manipulator', () => ({}));

const VALUES = {
  name: 'ரிஃப்கான்',
  vehicleType: 'tuk',
  plate: 'AAB-4821',
  photoUri: 'file:///a.jpg',
};

/** Returns what React Native's XMLHttpRequest passes to its native module. */
async function uploadRegistration() {
  const sendRequest = jest.spyOn(Networking, 'sendRequest').mockImplementation();
  const configuration = { apiUrl: 'https://api.invalid', appVersion: '1.1.0' };
  const network = createNetwork(configuration.apiUrl);
  const api = createApiClient({ device: { configuration, network } });

  void uploadDriverForm(api, photoPicker, { kind: 'registration', values: VALUES }, jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  const [, , , headers, body] = sendRequest.mock.lastCall;
  return { headers, parts: body.getParts() };
}

test('the photo is a file part, and each other field is text', async () => {
  const { parts } = await uploadRegistration();

  expect(parts).toMatchObject([
    { fieldName: 'name', string: VALUES.name },
    { fieldName: 'vehicleType', string: VALUES.vehicleType },
    { fieldName: 'plate', string: VALUES.plate },
    { fieldName: 'photo', uri: VALUES.photoUri, headers: { 'content-type': 'image/jpeg' } },
  ]);
});

test('the content type is left to the native module, which knows the boundary', async () => {
  const { headers } = await uploadRegistration();

  expect(headers).not.toHaveProperty('content-type');
});
