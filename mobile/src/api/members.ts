import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listMembers = (buildingId: string, cursor: string | undefined) =>
  sendRequest('get', '/buildings/{id}/members', { path: { id: buildingId }, query: { cursor } });

export const updateMember = (id: string, body: Schema['MemberPatch']) =>
  sendRequest('patch', '/memberships/{id}', { path: { id }, body });

export const removeMember = (id: string) => sendRequest('delete', '/memberships/{id}', { path: { id } });
