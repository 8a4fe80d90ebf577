import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking, Schema } from '../../api/types';
import { BookingRow } from '../../components/bookings/BookingRow';
import { FixedTimeSection } from '../../components/bookings/FixedTimeSection';
import { MonthHeading } from '../../components/bookings/MonthHeading';
import { WaitlistSection } from '../../components/bookings/WaitlistSection';
import { CancelBookingSheet } from '../../components/session/CancelBookingSheet';
import { EmptyState, FilterChips, ListScreen, TabHeader } from '../../components/ui';
import { invalidateScopes } from '../../context/queryCache';
import { useUpcomingBookings } from '../../hooks/useBookings';
import { usePastBookings } from '../../hooks/usePastBookings';
import { useTranslation } from '../../locales';

const SCOPES: Schema['BookingScope'][] = ['upcoming', 'past'];

export function BookingsScreen() {
  const t = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [scope, setScope] = useState<Schema['BookingScope']>('upcoming');
  const [bookingToCancel, setBookingToCancel] = useState<Booking | null>(null);
  const query = { upcoming: useUpcomingBookings(), past: usePastBookings() }[scope];
  const isUpcoming = scope === 'upcoming';

  function renderBooking({ item: booking, index }: { item: Booking; index: number }) {
    const previousBooking = query.data?.[index - 1];
    const startsMonth = booking.date.slice(0, 7) !== previousBooking?.date.slice(0, 7);
    return (
      <>
        {startsMonth && <MonthHeading booking={booking} isFirst={index === 0} />}
        <BookingRow booking={booking} divider={!startsMonth} onCancel={setBookingToCancel} />
      </>
    );
  }

  return (
    <>
      <ListScreen
        key={scope}
        header={
          <>
            <TabHeader title={t('bookings.title')} />
            <FilterChips
              label={t('bookings.title')}
              options={SCOPES.map((value) => ({ value, label: t(`bookings.scopes.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
          </>
        }
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={renderBooking}
        onRefresh={() => invalidateScopes(queryClient, ['bookings', 'waitAlerts', 'fixedRequests'])}
        contentStyle={styles.content}
        emptyState={
          <EmptyState
            icon={isUpcoming ? 'calendar-blank-outline' : 'history'}
            title={t(`bookings.empty.${scope}Title`)}
            message={t(`bookings.empty.${scope}Message`)}
            action={{
              label: t('bookings.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Schedule' }),
            }}
          />
        }
        listFooter={
          isUpcoming && query.data ? (
            <>
              <WaitlistSection />
              <FixedTimeSection />
            </>
          ) : undefined
        }
      />
      <CancelBookingSheet booking={bookingToCancel} onClose={() => setBookingToCancel(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
