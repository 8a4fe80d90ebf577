import type { PhotoAdapter } from '../../../mobile/src/device/adapters';

/** Passes the chosen file on unchanged, so that the server's own checks of a photo can be tried. */
export const browserPhotos: PhotoAdapter = {
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { previewUri: URL.createObjectURL(file), formPart: file } : null);
      };
      input.click();
    }),
};
