import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Booking, Membership, Schema, Slot } from '../../api/types';
import { invalidateScopes } from '../../context/queryCache';
import { useScheduleWeek } from '../../hooks/useScheduleWeek';
import { findSlot } from '../../schedule/slots';
import { GUTTER, spacing } from '../../theme';
import { getLocalDate } from '../../utils/calendar';
import { AlarmSheet } from '../session/AlarmSheet';
import { SessionSummary } from '../session/SessionSummary';
import { QueryContent, Screen, Sheet } from '../ui';
import { DaySlotList } from './DaySlotList';
import { FaultWarnings } from './FaultWarnings';
import { useGridLayout } from './gridLayout';
import { NextFreeSlot } from './NextFreeSlot';
import { ScheduleHeader } from './ScheduleHeader';
import { SlotDetails } from './SlotDetails';
import { WeekGrid, WeekGridSkeleton } from './WeekGrid';
import { WeekHeader } from './WeekHeader';

const WEEK_HEADER_INDEX = 1;

type RoomScheduleProps = {
  membership: Membership;
  room: Schema['RoomSummary'];
  /** The start of a slot whose sheet opens each time this changes to a value. */
  linkedStart: string | undefined;
};

export function RoomSchedule({ membership, room, linkedStart }: RoomScheduleProps) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { fitsGrid } = useGridLayout();
  const view = useScheduleWeek(room.id, membership.timezone);
  const { now, today, selectedDate, selectDate, query, currentSchedule, nextSchedule } = view;
  const [openedStart, setOpenedStart] = useState<string | null>(null);
  const [newBooking, setNewBooking] = useState<Booking | null>(null);
  const [handledLink, setHandledLink] = useState<string>();

  const schedule = query.data;
  const openedSlot = schedule && openedStart ? findSlot(schedule, openedStart) : undefined;
  const hasApartment = membership.apartmentLabel !== '';
  const closeSlot = () => setOpenedStart(null);

  const openSlot = useCallback(
    (start: string) => {
      selectDate(getLocalDate(start, membership.timezone));
      setOpenedStart(start);
    },
    [selectDate, membership.timezone],
  );

  const handleSlotPress = useCallback(
    ({ bookingId, start }: Slot) => {
      if (bookingId) navigation.navigate('Booking', { bookingId });
      else openSlot(start);
    },
    [navigation, openSlot],
  );

  function handleBooked(booking: Booking): void {
    closeSlot();
    if (booking.status === 'checked_in') navigation.navigate('Booking', { bookingId: booking.id });
    else setNewBooking(booking);
  }

  if (linkedStart !== handledLink) {
    setHandledLink(linkedStart);
    if (linkedStart) openSlot(linkedStart);
  }

  const nextFreeSlot = hasApartment && currentSchedule && (
    <NextFreeSlot
      currentSchedule={currentSchedule}
      nextSchedule={nextSchedule}
      now={now}
      today={today}
      onPress={handleSlotPress}
    />
  );

  return (
    <Screen
      header={<ScheduleHeader membership={membership} room={room} />}
      onRefresh={() => invalidateScopes(queryClient, ['schedule', 'bookings', 'me'])}
      stickyHeaderIndices={fitsGrid ? [WEEK_HEADER_INDEX] : undefined}
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        <SessionSummary fallback={nextFreeSlot} />
        {currentSchedule && <FaultWarnings schedule={currentSchedule} />}
      </View>
      <View style={styles.weekHeader}>
        <WeekHeader view={view} hasApartment={hasApartment} />
      </View>
      <QueryContent query={query} skeleton={fitsGrid ? <WeekGridSkeleton /> : undefined}>
        {(data) =>
          fitsGrid ? (
            <WeekGrid schedule={data} now={now} onSlotPress={handleSlotPress} />
          ) : (
            <DaySlotList schedule={data} date={selectedDate} now={now} onSlotPress={handleSlotPress} />
          )
        }
      </QueryContent>
      <Sheet visible={openedSlot !== undefined} onClose={closeSlot}>
        {schedule && openedSlot && (
          <SlotDetails
            key={openedSlot.start}
            membership={membership}
            roomName={room.name}
            schedule={schedule}
            slot={openedSlot}
            now={now}
            onClose={closeSlot}
            onBooked={handleBooked}
            onShowNextWeek={view.showNextWeek}
          />
        )}
      </Sheet>
      <AlarmSheet booking={newBooking} variant="offer" onClose={() => setNewBooking(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  summary: { gap: spacing.xs },
  weekHeader: { marginHorizontal: -GUTTER },
});
