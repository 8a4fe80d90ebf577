import { useNavigation } from '@react-navigation/native';

import type { Membership } from '../../api/types';
import { useMe } from '../../hooks/useMe';
import { useTranslation } from '../../locales';
import { SessionSummary } from '../session/SessionSummary';
import { EmptyState, Screen } from '../ui';
import { ScheduleHeader } from './ScheduleHeader';

export function BuildingWithoutRoom({ membership }: { membership: Membership }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const { role, managerOrg, buildingId } = membership;
  const setupAction = {
    label: t('manage.setup.room.action'),
    onPress: () => navigation.navigate('ManageNewRoom', { buildingId }),
  };
  return (
    <Screen header={<ScheduleHeader membership={membership} room={undefined} />} onRefresh={me.refetch}>
      <SessionSummary fallback={null} />
      <EmptyState
        icon="washing-machine"
        title={t('schedule.noRoom.title')}
        message={t(`schedule.noRoom.${role}`, { managerOrg })}
        action={role === 'manager' ? setupAction : undefined}
      />
    </Screen>
  );
}
