import { useState } from 'react';

import { archiveRoom } from '../../../api/rooms';
import type { Room } from '../../../api/types';
import { useConflictWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { ConfirmSheet, ListRow } from '../../ui';
import { AffectedBookingsSheet } from '../AffectedBookingsSheet';

/** Asks once, and again in a second sheet if archiving would cancel bookings. */
export function ArchiveRoomRow({ room, onArchived }: { room: Room; onArchived: () => void }) {
  const t = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  const archive = useConflictWrite({
    write: (cancelBookings: boolean) => archiveRoom(room.id, cancelBookings),
    onSuccess: onArchived,
    onConflict: () => setConfirming(false),
  });

  return (
    <>
      <ListRow
        icon="archive-outline"
        title={t('manage.rooms.archive')}
        titleColor="error"
        divider
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setConfirming(false)}
        title={t('manage.archiveTitle', { name: room.name })}
        message={t('manage.rooms.archiveMessage')}
        confirmLabel={t('manage.rooms.archive')}
        onConfirm={() => archive.submit(false)}
        write={archive}
      />
      <AffectedBookingsSheet
        write={archive}
        message={t('manage.rooms.archiveCancels')}
        confirmLabel={t('manage.rooms.cancelAndArchive')}
        onConfirm={() => archive.submit(true)}
      />
    </>
  );
}
