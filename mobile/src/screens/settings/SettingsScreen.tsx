import { RowsSkeleton, Screen } from '../../components/ui';

export function SettingsScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
