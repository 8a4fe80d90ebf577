import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useMemberships } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { ListRow, Sheet, SheetList } from '../ui';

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
        icon="wrench-outline"
        avatarTone="primary"
        title={t('common.reportProblem')}
        subtitle={t('help.reportHint')}
        chevron
        divider
        onPress={() => (rooms.length === 1 ? openReportForm(firstRoom.id) : setChoosingRoom(true))}
      />
      <Sheet visible={isChoosingRoom} onClose={() => setChoosingRoom(false)}>
        <SheetList
          title={t('problems.chooseRoom')}
          data={rooms}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { id, name, buildingName }, index }) => (
            <ListRow
              icon="washing-machine"
              title={name}
              subtitle={buildingName}
              chevron
              divider={index > 0}
              onPress={() => openReportForm(id)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
