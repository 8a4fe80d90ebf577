import { sendRequest } from './sendRequest';

export const getSchedule = (roomId: string, week: string) =>
  sendRequest('get', '/rooms/{id}/schedule', { path: { id: roomId }, query: { week } });
