import { sendRequest } from './sendRequest';

export const getRoom = (id: string) => sendRequest('get', '/rooms/{id}', { path: { id } });
