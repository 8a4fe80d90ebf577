import { RowsSkeleton, Screen } from '../../components/ui';

export function BuildingScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
