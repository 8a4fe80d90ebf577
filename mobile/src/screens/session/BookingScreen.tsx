import { RowsSkeleton, Screen } from '../../components/ui';

export function BookingScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
