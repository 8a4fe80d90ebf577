import { SERVER_PORT_PARAMETER } from './previewSettings';

const port =
  new URLSearchParams(window.location.search).get(SERVER_PORT_PARAMETER) ??
  process.env.EXPO_PUBLIC_SERVER_PORT;

export const serverUrl = `http://localhost:${port}`;
