import { RowsSkeleton, Screen } from '../../components/ui';

export function BookingsScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
