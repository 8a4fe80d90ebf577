import type { DeviceAdapters } from '../../../mobile/src/device/adapters';
import { browserNotifications } from './notifications';
import { browserPhotos } from './photos';
import { browserTokenStore } from './tokenStore';

const copyText = (text: string) => navigator.clipboard.writeText(text);

export const browserAdapters: DeviceAdapters = {
  tokenStore: browserTokenStore,
  notifications: browserNotifications,
  photos: browserPhotos,
  // A browser cannot set headers on a WebSocket; the dev server takes the token from the subprotocol.
  socket: { open: (url, token) => new WebSocket(url, [token]) },
  screenReader: { focusView: () => undefined },
  // Desktop browsers have no share sheet.
  sharing: { copyText, shareText: copyText },
};
