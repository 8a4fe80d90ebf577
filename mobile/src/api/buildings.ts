import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listBuildings = (cursor: string | undefined) =>
  sendRequest('get', '/buildings', { query: { cursor } });

export const getBuilding = (id: string) => sendRequest('get', '/buildings/{id}', { path: { id } });

export const createBuilding = (body: Schema['BuildingInput']) => sendRequest('post', '/buildings', { body });

export const updateBuilding = (id: string, body: Schema['BuildingPatch']) =>
  sendRequest('patch', '/buildings/{id}', { path: { id }, body });
