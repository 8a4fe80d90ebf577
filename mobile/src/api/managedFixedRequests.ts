import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listBuildingFixedRequests = (
  buildingId: string,
  status: Schema['FixedRequestStatus'],
  cursor: string | undefined,
) =>
  sendRequest('get', '/buildings/{id}/fixed-requests', {
    path: { id: buildingId },
    query: { status, cursor },
  });

export const approveFixedRequest = (id: string) =>
  sendRequest('post', '/fixed-requests/{id}/approve', { path: { id } });

export const rejectFixedRequest = (id: string) =>
  sendRequest('post', '/fixed-requests/{id}/reject', { path: { id } });
