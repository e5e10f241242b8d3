import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoResult } from '../adapters';

/** Keeps a plate legible and the upload short on a weak signal. */
const MAX_EDGE_PX = 1280;
const JPEG_QUALITY = 0.75;

async function convertToJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const longEdgePx = Math.max(width, height);
  // The picker reports 0 for a size that the system did not provide.
  if (longEdgePx > MAX_EDGE_PX || longEdgePx <= 0) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return jpeg.uri;
}

async function convertResult(result: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  const asset = result.assets?.[0];
  return asset ? { status: 'picked', uri: await convertToJpeg(asset) } : { status: 'cancelled' };
}

async function takePhoto(): Promise<PhotoResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  try {
    return await convertResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  } catch (error) {
    // Before Android 10, the launch prompts for the storage permission as well.
    if ((error as { code?: string }).code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
    return { status: 'denied' };
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera') return takePhoto();
    // The system's photo picker needs no permission.
    return convertResult(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }));
  },

  async getPendingPhotoUri() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? convertToJpeg(asset) : null;
  },

  async createFormPart(uri) {
    // React Native's XMLHttpRequest streams a part of this shape from disk; the DOM types lack it.
    return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  },
};
