import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listWaitAlerts = (cursor: string | undefined) =>
  sendRequest('get', '/wait-alerts', { query: { cursor } });

export const createWaitAlert = (body: Schema['SlotInput']) => sendRequest('post', '/wait-alerts', { body });

export const deleteWaitAlert = (id: string) => sendRequest('delete', '/wait-alerts/{id}', { path: { id } });
