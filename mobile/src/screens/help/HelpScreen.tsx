import { RowsSkeleton, Screen } from '../../components/ui';

export function HelpScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
