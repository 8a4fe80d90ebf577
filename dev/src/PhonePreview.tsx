import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../mobile/src/App';
import { serverUrl } from './serverUrl';
import { browserAdapters } from './standIns/adapters';
import { NotificationBanners } from './standIns/notificationsBanners';

const SMALL_PHONE_WIDTH = 320;
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Renders the app with the safe areas of a phone. Paper and React Navigation adopt those of a parent. */
export function PhonePreview() {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={width > SMALL_PHONE_WIDTH ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS}>
        <App adapters={browserAdapters} apiUrl={serverUrl} />
        <NotificationBanners />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
