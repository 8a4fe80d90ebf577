import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const getRoom = (id: string) => sendRequest('get', '/rooms/{id}', { path: { id } });

export const listRooms = (buildingId: string, cursor: string | undefined) =>
  sendRequest('get', '/buildings/{id}/rooms', { path: { id: buildingId }, query: { cursor } });

export const previewRoom = (buildingId: string, body: Schema['RoomPreviewInput']) =>
  sendRequest('post', '/buildings/{id}/room-preview', { path: { id: buildingId }, body });

export const createRoom = (buildingId: string, body: Schema['RoomInput']) =>
  sendRequest('post', '/buildings/{id}/rooms', { path: { id: buildingId }, body });

export const updateRoom = (id: string, body: Schema['RoomPatch']) =>
  sendRequest('patch', '/rooms/{id}', { path: { id }, body });

export const archiveRoom = (id: string, cancelBookings: boolean) =>
  sendRequest('delete', '/rooms/{id}', { path: { id }, query: { cancelBookings } });
