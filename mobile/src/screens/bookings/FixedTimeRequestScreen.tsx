import { RowsSkeleton, Screen } from '../../components/ui';

export function FixedTimeRequestScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
