import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listBuildingFaults = (buildingId: string, resolved: boolean, cursor: string | undefined) =>
  sendRequest('get', '/buildings/{id}/faults', { path: { id: buildingId }, query: { resolved, cursor } });

export const updateFault = (id: string, body: Schema['FaultReportPatch']) =>
  sendRequest('patch', '/faults/{id}', { path: { id }, body });

export const resolveApplianceFaults = (applianceId: string) =>
  sendRequest('post', '/appliances/{id}/resolve-faults', { path: { id: applianceId } });
