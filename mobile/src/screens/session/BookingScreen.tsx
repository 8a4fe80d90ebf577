import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import { BackToScheduleButton } from '../../components/session/BackToScheduleButton';
import { useSessionDialSize } from '../../components/session/SessionDial';
import { SessionView } from '../../components/session/SessionView';
import { TimerList } from '../../components/session/TimerList';
import {
  CountdownDial,
  EmptyState,
  QueryFallback,
  RowsSkeleton,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { useTimerStore } from '../../timers/timerStore';

function SessionSkeleton() {
  return (
    <>
      <View style={styles.dial}>
        <CountdownDial size={useSessionDialSize()} level={0} />
      </View>
      <RowsSkeleton rowCount={3} />
    </>
  );
}

export function BookingScreen({ route }: RootScreenProps<'Booking'>) {
  const t = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const timers = useTimerStore((state) => state.timers);

  if (query.data) return <SessionView key={bookingId} booking={query.data} onRefresh={query.refetch} />;

  const isGone = hasErrorCode(query.error, 'not_found');
  const bookingTimers = timers.filter((timer) => timer.bookingId === bookingId);
  return (
    <Screen header={<StackHeader title={t('session.title')} />} footer={isGone && <BackToScheduleButton />}>
      {bookingTimers.length > 0 && <TimerList timers={bookingTimers} />}
      {isGone ? (
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title={t('session.gone.title')}
          message={t('session.gone.message')}
        />
      ) : (
        <QueryFallback
          query={query}
          skeleton={bookingTimers.length > 0 ? <RowsSkeleton rowCount={2} /> : <SessionSkeleton />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ dial: { alignItems: 'center', marginBottom: spacing.md } });
