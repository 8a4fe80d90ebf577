import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { bannerStore, type DeliveredNotification, respondToBanner } from './notifications';

const BANNER_DURATION_MS = 8000;

function Banner({ notification }: { notification: DeliveredNotification }) {
  const snoozeLabel = useStore(bannerStore, (state) => state.snoozeLabel);
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(false), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isVisible) return null;
  return (
    <View testID="system-notification" style={styles.banner}>
      <Pressable role="link" style={styles.content} onPress={() => respondToBanner(notification, 'open')}>
        <Text style={styles.title}>{notification.title}</Text>
        <Text style={styles.body}>{notification.body}</Text>
      </Pressable>
      {notification.hasSnoozeAction && (
        <Pressable role="link" style={styles.action} onPress={() => respondToBanner(notification, 'snooze')}>
          <Text style={styles.title}>{snoozeLabel}</Text>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label="Hide notification"
        style={styles.action}
        onPress={() => setIsVisible(false)}
      >
        <Text style={styles.body}>✕</Text>
      </Pressable>
    </View>
  );
}

/** Draws delivered notifications over the app, as the operating system would. */
export function NotificationBanners() {
  const delivered = useStore(bannerStore, (state) => state.delivered);
  return (
    <View style={styles.stack}>
      {delivered.map((notification) => (
        <Banner key={notification.id} notification={notification} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', top: 8, left: 8, right: 8, gap: 8, zIndex: 10_000 },
  banner: {
    flexDirection: 'row',
    borderRadius: 20,
    backgroundColor: '#2C2C2E',
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  content: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: 16 },
  action: { justifyContent: 'center', paddingHorizontal: 14 },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '600' },
  body: { color: '#D1D1D6', fontSize: 14 },
});
