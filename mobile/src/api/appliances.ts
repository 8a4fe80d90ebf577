import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const createAppliance = (roomId: string, body: Schema['ApplianceInput']) =>
  sendRequest('post', '/rooms/{id}/appliances', { path: { id: roomId }, body });

export const updateAppliance = (id: string, body: Schema['AppliancePatch']) =>
  sendRequest('patch', '/appliances/{id}', { path: { id }, body });

export const archiveAppliance = (id: string) => sendRequest('delete', '/appliances/{id}', { path: { id } });
