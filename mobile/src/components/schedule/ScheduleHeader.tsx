import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Membership, Schema } from '../../api/types';
import { selectRoom } from '../../context/accountStore';
import { useMemberships } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { GroupHeading, RadioRow, RoundButton, Sheet, SheetList, TabHeader } from '../ui';

type ScheduleHeaderProps = { membership: Membership; room: Schema['RoomSummary'] | undefined };

/** A building without rooms is one choice too, so that its empty state can be reached. */
function listChoices({ rooms }: Membership): (Schema['RoomSummary'] | undefined)[] {
  return rooms.length > 0 ? rooms : [undefined];
}

/** The room's name with the building and room selector, and the problem button. */
export function ScheduleHeader({ membership: activeMembership, room: activeRoom }: ScheduleHeaderProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const memberships = useMemberships();
  const [isSelectorOpen, setSelectorOpen] = useState(false);
  const title = activeRoom?.name ?? t('schedule.title');
  const selector = {
    label: t('schedule.selector.open', { name: title }),
    onPress: () => setSelectorOpen(true),
  };

  return (
    <>
      <TabHeader
        overline={activeMembership.buildingName}
        title={title}
        selector={memberships.flatMap(listChoices).length > 1 ? selector : undefined}
        action={
          activeRoom && (
            <RoundButton
              icon="alert-circle-outline"
              label={t('common.reportProblem')}
              onPress={() => navigation.navigate('ReportProblem', { roomId: activeRoom.id })}
            />
          )
        }
      />
      <Sheet visible={isSelectorOpen} onClose={() => setSelectorOpen(false)}>
        <SheetList
          title={t('schedule.selector.title')}
          data={memberships}
          keyExtractor={({ id }) => id}
          renderItem={({ item: membership }) => (
            <>
              <GroupHeading title={membership.buildingName} />
              {listChoices(membership).map((room, index) => (
                <RadioRow
                  key={room?.id ?? membership.id}
                  icon={room ? 'washing-machine' : 'washing-machine-off'}
                  title={room?.name ?? t('schedule.noRoom.title')}
                  divider={index > 0}
                  checked={membership.id === activeMembership.id && room?.id === activeRoom?.id}
                  onChange={() => {
                    setSelectorOpen(false);
                    selectRoom(membership.buildingId, room?.id);
                  }}
                />
              ))}
            </>
          )}
        />
      </Sheet>
    </>
  );
}
