import { createApiClient, type Schemas } from '../src/apiClient';
import type { DevServerClient } from '../src/devServerClient';
import { toInstant } from './clock';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Signs up a user who belongs to no building. */
export async function createUser(server: DevServerClient, email: string, language: Schemas['Language']) {
  const { token, user } = await server.signIn(email, language);
  return { id: user.id, email, token, api: createApiClient(server.url, token) };
}

export type Member = ReturnType<typeof createMember>;

type FaultOptions = Partial<Omit<Schemas['FaultReportInput'], 'photo'>> & { photo?: Blob };

/** Adds shortcuts for what a member does in `defaultRoomId`. Times are in the format of `toInstant`. */
export function createMember(user: TestUser, membership: Schemas['Membership'], defaultRoomId: string) {
  const { api } = user;
  const getParams = (record: { id: string }) => ({ path: { id: record.id } });

  return {
    ...user,
    membership,

    bookSlot: (start: string, roomId = defaultRoomId) =>
      api.post('/bookings', { body: { roomId, start: toInstant(start) } }),

    cancelBooking: (booking: { id: string }) => api.delete('/bookings/{id}', { params: getParams(booking) }),

    checkIn: (booking: { id: string }) => api.post('/bookings/{id}/checkin', { params: getParams(booking) }),

    checkOut: (booking: { id: string }, feedback?: Partial<Schemas['CheckOutInput']>) =>
      api.post('/bookings/{id}/checkout', {
        params: getParams(booking),
        body: { rating: 4, roomClean: true, machinesEmptied: true, ...feedback },
      }),

    createWaitAlert: (start: string, roomId = defaultRoomId) =>
      api.post('/wait-alerts', { body: { roomId, start: toInstant(start) } }),

    requestFixedTime: (request?: Partial<Schemas['FixedRequestInput']>) =>
      api.post('/fixed-requests', {
        body: { roomId: defaultRoomId, weekday: 2, startTime: '09:00', durationMin: 120, ...request },
      }),

    reportFault: ({ photo, ...report }: FaultOptions = {}) =>
      api.post('/faults', {
        body: { roomId: defaultRoomId, category: 'not_working', description: '', ...report },
        bodySerializer: (body) => {
          const form = new FormData();
          for (const [name, value] of Object.entries(body)) form.append(name, value);
          if (photo) form.append('photo', photo);
          return form;
        },
      }),
  };
}
