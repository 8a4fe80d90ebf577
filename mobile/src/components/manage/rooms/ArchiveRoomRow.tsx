import { useState } from 'react';

import { archiveRoom } from '../../../api/rooms';
import type { Room } from '../../../api/types';
import { useConflictWrite } from '../../../hooks/useManageWrite';
import { useTranslation } from '../../../locales';
import { ConfirmSheet, ListRow } from '../../ui';
import { AffectedBookings } from '../AffectedBookings';

/** Asks once, and a second time with the list if archiving would cancel bookings. */
export function ArchiveRoomRow({ room, onArchived }: { room: Room; onArchived: () => void }) {
  const t = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  const archive = useConflictWrite({
    write: (cancelBookings: boolean) => archiveRoom(room.id, cancelBookings),
    onSuccess: () => {
      setConfirming(false);
      onArchived();
    },
  });
  const count = archive.conflicts.length;

  function openConfirmation(): void {
    archive.setConflicts([]);
    setConfirming(true);
  }

  return (
    <>
      <ListRow
        icon="archive-outline"
        title={t('manage.rooms.archive')}
        titleColor="error"
        divider
        onPress={openConfirmation}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setConfirming(false)}
        title={
          count > 0 ? t('manage.affectedTitle', { count }) : t('manage.archiveTitle', { name: room.name })
        }
        message={t(count > 0 ? 'manage.rooms.archiveCancels' : 'manage.rooms.archiveMessage')}
        confirmLabel={t(count > 0 ? 'manage.rooms.cancelAndArchive' : 'manage.rooms.archive')}
        dismissLabel={t('common.back')}
        onConfirm={() => archive.submit(count > 0)}
        write={archive}
      >
        <AffectedBookings conflicts={archive.conflicts} />
      </ConfirmSheet>
    </>
  );
}
