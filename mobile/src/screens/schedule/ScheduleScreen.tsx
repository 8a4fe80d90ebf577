import { RowsSkeleton, Screen } from '../../components/ui';

export function ScheduleScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
