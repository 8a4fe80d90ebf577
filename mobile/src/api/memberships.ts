import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const redeemInvitation = (body: Schema['RedemptionInput']) =>
  sendRequest('post', '/invitations/redeem', { body });

export const leaveBuilding = (id: string) => sendRequest('post', '/buildings/{id}/leave', { path: { id } });
