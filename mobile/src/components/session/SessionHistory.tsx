import { StyleSheet, View } from 'react-native';

import type { Session } from '../../hooks/useSession';
import { useTranslation, type TranslationKey } from '../../locales';
import { spacing } from '../../theme';
import { getLocalTime } from '../../utils/calendar';
import { ListRow, type IconName } from '../ui';

type HistoryEntry = { icon: IconName; label: TranslationKey; instant: string | undefined };

/** The building and the timestamps of a session that has ended. */
export function SessionHistory({ session: { booking, phase, canReclaim } }: { session: Session }) {
  const t = useTranslation();
  const entries: HistoryEntry[] = [
    { icon: 'login', label: 'session.history.checkedIn', instant: booking.checkedInAt },
    { icon: 'logout', label: 'session.history.checkedOut', instant: booking.checkedOutAt },
    {
      icon: 'lock-open-variant-outline',
      label: 'session.history.released',
      instant: phase === 'no_show' ? booking.checkInClosesAt : undefined,
    },
    {
      icon: 'restore',
      label: 'session.history.reclaimUntil',
      instant: canReclaim ? booking.reclaimClosesAt : undefined,
    },
  ];
  return (
    <View style={styles.container}>
      <ListRow icon="office-building-outline" title={booking.buildingName} />
      {entries.map(
        ({ icon, label, instant }) =>
          instant && (
            <ListRow
              key={label}
              divider
              icon={icon}
              title={t(label)}
              value={getLocalTime(instant, booking.timezone)}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.xxs } });
