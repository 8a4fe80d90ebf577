import { RowsSkeleton, Screen } from '../../components/ui';

export function JoinScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
