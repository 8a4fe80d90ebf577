import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { FixedTimeForm } from '../../components/bookings/FixedTimeForm';
import { EmptyState, QueryFallback, Screen, showToast, StackHeader } from '../../components/ui';
import { useActiveRoom } from '../../hooks/useActiveRoom';
import { useBookableRooms } from '../../hooks/useBookableRooms';
import { createRoomQuery } from '../../hooks/useRoom';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/routes';

export function FixedTimeRequestScreen({ navigation }: RootScreenProps<'FixedTimeRequest'>) {
  const t = useTranslation();
  const rooms = useBookableRooms();
  const [chosenRoomId, setChosenRoomId] = useState(useActiveRoom().room?.id);
  const roomIndex = Math.max(
    rooms.findIndex(({ id }) => id === chosenRoomId),
    0,
  );
  // Every room loads at once, so that choosing another one does not interrupt the form.
  const roomQuery = useQueries({ queries: rooms.map(({ id }) => createRoomQuery(id)) })[roomIndex];

  function handleSent(): void {
    navigation.popTo('Tabs', { screen: 'Bookings' });
    showToast(t('bookings.form.sent'));
  }

  if (roomQuery?.data)
    return <FixedTimeForm room={roomQuery.data} onRoomChange={setChosenRoomId} onSent={handleSent} />;
  return (
    <Screen header={<StackHeader title={t('bookings.form.title')} />}>
      {roomQuery ? (
        <QueryFallback query={roomQuery} />
      ) : (
        <EmptyState icon="repeat" title={t('schedule.noRoom.title')} message={t('bookings.form.noRoom')} />
      )}
    </Screen>
  );
}
