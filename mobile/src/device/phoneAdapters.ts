import { setStringAsync } from 'expo-clipboard';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Share } from 'react-native';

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
  haptics: {
    confirm: () => void notificationAsync(NotificationFeedbackType.Success),
    alert: () => void notificationAsync(NotificationFeedbackType.Warning),
  },
  sharing: {
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  },
};
