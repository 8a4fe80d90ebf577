import { BlockForm } from '../../components/manage/blocks/BlockForm';
import type { ManageScreenProps } from '../../components/manage/withManagerMembership';
import { EmptyState, QueryContent, Screen, StackHeader } from '../../components/ui';
import { useBuildingRooms } from '../../hooks/useManageQueries';
import { useTranslation } from '../../locales';

export function NewBlockScreen({ navigation, route, membership }: ManageScreenProps<'ManageNewBlock'>) {
  const t = useTranslation();
  const rooms = useBuildingRooms(membership.buildingId);
  const header = <StackHeader title={t('manage.blocks.new')} subtitle={membership.buildingName} />;

  if (rooms.data?.[0]) {
    return (
      <BlockForm
        header={header}
        rooms={rooms.data}
        defaultRoom={rooms.data[0]}
        timezone={membership.timezone}
        onCreated={() => navigation.popTo('ManageBlocks', route.params)}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryContent query={rooms}>
        {() => (
          <EmptyState
            icon="door"
            title={t('schedule.noRoom.title')}
            message={t('manage.blocks.roomRequired')}
            action={{
              label: t('manage.rooms.add'),
              onPress: () => navigation.replace('ManageNewRoom', route.params),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
