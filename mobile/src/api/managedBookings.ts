import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listManagedBookings = (buildingId: string, cursor: string | undefined) =>
  sendRequest('get', '/buildings/{id}/bookings', { path: { id: buildingId }, query: { cursor } });

export const cancelManagedBooking = (id: string, body: Schema['CancellationInput']) =>
  sendRequest('post', '/bookings/{id}/cancel', { path: { id }, body });
