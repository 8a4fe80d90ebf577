import { RowsSkeleton, Screen } from '../../components/ui';

export function ReportProblemScreen() {
  return (
    <Screen>
      <RowsSkeleton />
    </Screen>
  );
}
