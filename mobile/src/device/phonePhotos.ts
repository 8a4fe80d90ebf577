import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoAdapter } from './adapters';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export const phonePhotos: PhotoAdapter = {
  async pick() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = result.assets?.[0];
    if (!asset) return null;

    // Encoding anew turns HEIC into JPEG and drops the location before the photo leaves the phone.
    const context = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > MAX_EDGE_PIXELS) {
      context.resize(asset.width > asset.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { previewUri: uri, formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
  },
};
