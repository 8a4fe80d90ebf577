import type { Schema } from '../api/types';

type FaultReport = Schema['FaultReport'];

/** The reports on one appliance, or on one room itself. */
export type FaultGroup = { id: string; reports: [FaultReport, ...FaultReport[]] };

/** Keeps the order of `reports`, among the groups and inside each. */
export function groupFaultsByLocation(reports: FaultReport[]): FaultGroup[] {
  const groups = new Map<string, FaultGroup>();
  for (const report of reports) {
    const id = report.applianceId ?? report.roomId;
    const group = groups.get(id);
    if (group) group.reports.push(report);
    else groups.set(id, { id, reports: [report] });
  }
  return Array.from(groups.values());
}
