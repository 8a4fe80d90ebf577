import { useNavigation } from '@react-navigation/native';

import type { Schema } from '../../../api/types';
import { useBuildingRooms } from '../../../hooks/useManageQueries';
import { useTranslation } from '../../../locales';
import { formatOpeningHours } from '../../../utils/manageText';
import { ListRow, QueryContent, RowsSkeleton, SectionHeading } from '../../ui';

type SectionProps = { building: Schema['Building'] };

const DAILY_LINKS = [
  { route: 'ManageFaults', textKey: 'faults', icon: 'alert-outline' },
  { route: 'ManageRequests', textKey: 'requests', icon: 'calendar-sync-outline' },
  { route: 'ManageBookings', textKey: 'bookings', icon: 'bookmark-outline' },
  { route: 'ManageBlocks', textKey: 'blocks', icon: 'wrench-outline' },
  { route: 'ManageFeedback', textKey: 'feedback', icon: 'star-outline' },
] as const;

export function DailyLinks({ building }: SectionProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  return DAILY_LINKS.map(({ route, textKey, icon }, index) => (
    <ListRow
      key={route}
      icon={icon}
      title={t(`manage.${textKey}.title`)}
      chevron
      divider={index > 0}
      onPress={() => navigation.navigate(route, { buildingId: building.id })}
    />
  ));
}

export function RoomsSection({ building }: SectionProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const buildingId = building.id;
  const rooms = useBuildingRooms(buildingId);
  return (
    <>
      <SectionHeading title={t('manage.rooms.title')} />
      <QueryContent query={rooms} skeleton={<RowsSkeleton rowCount={building.roomCount} />}>
        {(items) =>
          items.map((room, index) => (
            <ListRow
              key={room.id}
              icon="washing-machine"
              avatarTone="neutral"
              title={room.name}
              subtitle={formatOpeningHours(room)}
              chevron
              divider={index > 0}
              onPress={() => navigation.navigate('ManageRoom', { buildingId, roomId: room.id })}
            />
          ))
        }
      </QueryContent>
      <ListRow
        icon="plus"
        avatarTone="primary"
        title={t('manage.rooms.add')}
        titleColor="primary"
        divider
        onPress={() => navigation.navigate('ManageNewRoom', { buildingId })}
      />
    </>
  );
}

export function PeopleSection({ building }: SectionProps) {
  const t = useTranslation();
  const navigation = useNavigation();
  const params = { buildingId: building.id };
  return (
    <>
      <SectionHeading title={t('manage.buildings.people')} />
      <ListRow
        icon="email-outline"
        title={t('manage.invitations.title')}
        value={t('manage.invitations.activeCount', { count: building.activeInvitationCount })}
        chevron
        onPress={() => navigation.navigate('ManageInvitations', params)}
      />
      <ListRow
        icon="account-multiple-outline"
        title={t('manage.members.title')}
        value={String(building.memberCount)}
        chevron
        divider
        onPress={() => navigation.navigate('ManageMembers', params)}
      />
    </>
  );
}
