import { sendRequest } from './sendRequest';

export const listLatestFeedback = () => sendRequest('get', '/feedback', {});

export const listBuildingFeedback = (buildingId: string, cursor: string | undefined) =>
  sendRequest('get', '/buildings/{id}/feedback', { path: { id: buildingId }, query: { cursor } });
