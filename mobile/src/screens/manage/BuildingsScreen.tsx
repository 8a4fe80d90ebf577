import { RowsSkeleton, Screen } from '../../components/ui';

export function BuildingsScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
