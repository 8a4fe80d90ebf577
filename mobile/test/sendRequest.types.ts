// Checked by `tsc` and never run: each marked line has to fail, or the directive itself is an error.
import { sendRequest } from '../src/api/sendRequest';

const path = { id: 'booking-1' };
const body = { roomId: 'room-1', start: '2027-01-11T10:00:00Z' };

// @ts-expect-error The path does not exist.
void sendRequest('get', '/boookings', {});
// @ts-expect-error The path does not have this method.
void sendRequest('put', '/bookings', { body });
// @ts-expect-error The path parameter is missing.
void sendRequest('get', '/bookings/{id}', {});
// @ts-expect-error The query parameter is not in its enum.
void sendRequest('get', '/bookings', { query: { scope: 'all' } });
// @ts-expect-error The body is missing.
void sendRequest('post', '/bookings', {});
// @ts-expect-error A field of the body has the wrong type.
void sendRequest('post', '/bookings', { body: { ...body, start: 1 } });
// @ts-expect-error The body has an unknown field.
void sendRequest('post', '/bookings', { body: { ...body, slotId: 'slot-1' } });
// @ts-expect-error The operation takes no body.
void sendRequest('post', '/bookings/{id}/checkin', { path, body });
// @ts-expect-error A field of the response has another type.
void (sendRequest('get', '/bookings/{id}', { path }) satisfies Promise<{ start: number }>);

void (sendRequest('post', '/bookings', { body }) satisfies Promise<{ start: string }>);
