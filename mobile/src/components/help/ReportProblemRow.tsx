import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useMemberships } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { IconAvatar, ListRow, Sheet, SheetContent } from '../ui';

/** Opens Report problem, after asking for the room if the user has several. */
export function ReportProblemRow() {
  const t = useTranslation();
  const navigation = useNavigation();
  const [isChoosingRoom, setChoosingRoom] = useState(false);
  const rooms = useMemberships().flatMap((membership) =>
    membership.rooms.map((room) => ({ ...room, buildingName: membership.buildingName })),
  );
  const [firstRoom] = rooms;
  if (!firstRoom) return null;

  function openReportForm(roomId: string): void {
    setChoosingRoom(false);
    navigation.navigate('ReportProblem', { roomId });
  }

  return (
    <>
      <ListRow
        leading={<IconAvatar icon="wrench-outline" tone="primary" />}
        title={t('common.reportProblem')}
        subtitle={t('help.reportHint')}
        chevron
        divider
        onPress={() => (rooms.length === 1 ? openReportForm(firstRoom.id) : setChoosingRoom(true))}
      />
      <Sheet visible={isChoosingRoom} onClose={() => setChoosingRoom(false)}>
        <SheetContent title={t('problems.chooseRoom')}>
          {rooms.map(({ id, name, buildingName }, index) => (
            <ListRow
              key={id}
              icon="washing-machine"
              title={name}
              subtitle={buildingName}
              chevron
              divider={index > 0}
              onPress={() => openReportForm(id)}
            />
          ))}
        </SheetContent>
      </Sheet>
    </>
  );
}
