import { useState } from 'react';

import type { Schema } from '../../api/types';
import { CancelBookingForm } from '../../components/manage/bookings/CancelBookingForm';
import { ManagedBookingRow } from '../../components/manage/bookings/ManagedBookingRow';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { EmptyState, ListScreen, SectionHeading, Sheet, showToast, StackHeader } from '../../components/ui';
import { getServerTime } from '../../context/serverClock';
import { useManagedBookings } from '../../hooks/useManageQueries';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { getLocalDate } from '../../utils/calendar';
import { capitalize, formatRelativeDate } from '../../utils/format';

export function BuildingBookingsScreen({ membership }: ManageScreenProps<'ManageBookings'>) {
  const t = useTranslation();
  const bookings = useManagedBookings(membership.buildingId);
  const [selectedBooking, setSelectedBooking] = useState<Schema['ManagedBooking'] | null>(null);
  const today = getLocalDate(getServerTime(), membership.timezone);

  function confirmCancellation(): void {
    setSelectedBooking(null);
    showToast(t('manage.bookings.cancelled'));
  }

  return (
    <>
      <ListScreen
        header={<StackHeader title={t('manage.bookings.title')} subtitle={membership.buildingName} />}
        query={bookings}
        contentStyle={{ paddingTop: spacing.md }}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => {
          const startsDay = item.date !== bookings.data?.[index - 1]?.date;
          return (
            <>
              {startsDay && (
                <SectionHeading
                  title={capitalize(formatRelativeDate(item.date, today))}
                  isFirst={index === 0}
                />
              )}
              <ManagedBookingRow
                booking={item}
                showsRoom={membership.rooms.length > 1}
                divider={!startsDay}
                onPress={() => setSelectedBooking(item)}
              />
            </>
          );
        }}
        emptyState={
          <EmptyState
            icon="bookmark-outline"
            title={t('manage.bookings.empty')}
            message={t('manage.bookings.emptyHint')}
          />
        }
      />
      <Sheet visible={selectedBooking !== null} onClose={() => setSelectedBooking(null)}>
        {selectedBooking && <CancelBookingForm booking={selectedBooking} onCancelled={confirmCancellation} />}
      </Sheet>
    </>
  );
}
