import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const listBookings = (scope: Schema['BookingScope'], cursor: string | undefined) =>
  sendRequest('get', '/bookings', { query: { scope, cursor } });

export const getBooking = (id: string) => sendRequest('get', '/bookings/{id}', { path: { id } });

export const createBooking = (body: Schema['SlotInput']) => sendRequest('post', '/bookings', { body });

export const cancelBooking = (id: string) => sendRequest('delete', '/bookings/{id}', { path: { id } });

export const checkIn = (id: string) => sendRequest('post', '/bookings/{id}/checkin', { path: { id } });

export const reclaimBooking = (id: string) => sendRequest('post', '/bookings/{id}/reclaim', { path: { id } });

export const checkOut = (id: string, body: Schema['CheckOutInput']) =>
  sendRequest('post', '/bookings/{id}/checkout', { path: { id }, body });
