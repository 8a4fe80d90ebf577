import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listInvitations = (buildingId: string, cursor: string | undefined) =>
  sendRequest('get', '/buildings/{id}/invitations', { path: { id: buildingId }, query: { cursor } });

export const createInvitation = (buildingId: string, body: Schema['InvitationInput']) =>
  sendRequest('post', '/buildings/{id}/invitations', { path: { id: buildingId }, body });

export const revokeInvitation = (id: string) => sendRequest('delete', '/invitations/{id}', { path: { id } });
