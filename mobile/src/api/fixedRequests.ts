import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listFixedRequests = (cursor: string | undefined) =>
  sendRequest('get', '/fixed-requests', { query: { cursor } });

export const createFixedRequest = (body: Schema['FixedRequestInput']) =>
  sendRequest('post', '/fixed-requests', { body });

/** Withdraws a pending request or ends an approved one, as its requester or as a manager. */
export const endFixedRequest = (id: string) =>
  sendRequest('post', '/fixed-requests/{id}/end', { path: { id } });
