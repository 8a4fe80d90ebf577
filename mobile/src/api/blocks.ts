import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listBlocks = (buildingId: string, cursor: string | undefined) =>
  sendRequest('get', '/buildings/{id}/blocks', { path: { id: buildingId }, query: { cursor } });

export const createBlock = (roomId: string, body: Schema['BlockInput']) =>
  sendRequest('post', '/rooms/{id}/blocks', { path: { id: roomId }, body });

export const deleteBlock = (id: string) => sendRequest('delete', '/blocks/{id}', { path: { id } });
