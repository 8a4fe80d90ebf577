import { RowsSkeleton, Screen } from '../../components/ui';

export function WelcomeScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
