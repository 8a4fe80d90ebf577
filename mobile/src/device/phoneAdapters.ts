import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, Share } from 'react-native';

import type { DeviceAdapters } from './adapters';
import { phoneNotifications } from './phoneNotifications';
import { phonePhotos } from './phonePhotos';
import { phoneSocket } from './phoneSocket';
import { phoneTokenStore } from './phoneTokenStore';

export const phoneAdapters: DeviceAdapters = {
  tokenStore: phoneTokenStore,
  notifications: phoneNotifications,
  socket: phoneSocket,
  photos: phonePhotos,
  screenReader: { focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus') },
  sharing: {
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  },
};
