import type { PickedPhoto } from '../device/adapters';
import { sendRequest } from './sendRequest';
import type { Schema } from './types';

/** A photo of about 500 kB has to pass through a basement's weak signal. */
const PHOTO_TRANSFER_TIMEOUT_MS = 60_000;

export type FaultReportInput = Omit<Schema['FaultReportInput'], 'photo'> & {
  photo?: PickedPhoto['formPart'];
};

export const listOwnFaults = (cursor: string | undefined) =>
  sendRequest('get', '/faults', { query: { cursor } });

export const downloadFaultPhoto = (id: string) =>
  sendRequest('get', '/faults/{id}/photo', {
    path: { id },
    responseType: 'blob',
    timeout: PHOTO_TRANSFER_TIMEOUT_MS,
  });

export function createFault(input: FaultReportInput) {
  const body = new FormData();
  for (const [name, value] of Object.entries(input)) {
    if (value !== undefined) body.append(name, value as string | Blob);
  }
  return sendRequest('post', '/faults', { body, ...(input.photo && { timeout: PHOTO_TRANSFER_TIMEOUT_MS }) });
}
