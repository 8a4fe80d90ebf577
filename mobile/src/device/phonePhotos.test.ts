import { launchImageLibraryAsync } from 'expo-image-picker';

import { mockPickedPhoto } from '../../test/accountSteps';
import { phonePhotos } from './phonePhotos';

test.each([
  { size: { width: 4032, height: 3024 }, expectedSize: { width: 1600 } },
  { size: { width: 3024, height: 4032 }, expectedSize: { height: 1600 } },
])('a photo of $size is resized to $expectedSize', async ({ size, expectedSize }) => {
  const { resize } = mockPickedPhoto(size);
  await phonePhotos.pick();

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is not enlarged', async () => {
  const { resize } = mockPickedPhoto({ width: 800, height: 600 });
  await phonePhotos.pick();

  expect(resize).not.toHaveBeenCalled();
});

test('a HEIC photo is uploaded as the JPEG that it was encoded to', async () => {
  const { saveAsync } = mockPickedPhoto();
  const photo = await phonePhotos.pick();

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(photo?.formPart).toEqual({
    uri: 'file:///cache/encoded.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('cancelling the picker gives no photo', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phonePhotos.pick()).toBeNull();
});
