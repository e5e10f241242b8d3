import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

const mockImage = {
  saveAsync: async ({ format }) => ({ uri: `file:///resized.${format}` }),
  release: jest.fn(),
};
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = jest.mocked(ImagePicker);

function buildResult(width = 4000, height = 3000) {
  return { canceled: false, assets: [{ uri: 'file:///original.heic', width, height }] };
}

beforeEach(() => jest.clearAllMocks());

it('converts a camera photo to JPEG', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(buildResult());

  const actual = await photoPicker.pickPhoto('camera');

  expect(actual).toEqual({ status: 'picked', uri: 'file:///resized.jpeg' });
});

it.each([
  [4000, 3000, [{ width: 1280 }]],
  [3000, 4000, [{ height: 1280 }]],
  [0, 0, [{ width: 1280 }]],
  [800, 600, []],
])('limits the long edge of a %i x %i photo to 1280', async (width, height, expected) => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult(width, height));

  await photoPicker.pickPhoto('gallery');

  expect(mockContext.resize.mock.calls.flat()).toEqual(expected);
});

it('reports a denied camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('reports a denied storage permission, which the camera needs on Android 9', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('reports a cancelled picker', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
});

it.each([
  ['a photo', buildResult(), 'file:///resized.jpeg'],
  ['an error', { code: 'ERR_PICKER', message: 'Picking failed.' }, null],
  ['absent', null, null],
])('reads a pending result that is %s', async (_description, result, expected) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingPhotoUri()).toBe(expected);
});

it('creates a form part with a URI, a name and a type', async () => {
  const actual = await photoPicker.createFormPart('file:///resized.jpeg');

  const expected = { uri: 'file:///resized.jpeg', name: 'photo.jpg', type: 'image/jpeg' };
  expect(actual).toEqual(expected);
});
