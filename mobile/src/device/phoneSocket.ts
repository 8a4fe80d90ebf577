import { formatAuthorization } from '../api/httpClient';
import type { SocketAdapter } from './adapters';

/** React Native's constructor takes request headers, which the DOM typings do not declare. */
type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export const phoneSocket: SocketAdapter = {
  open: (url, token) =>
    new (WebSocket as unknown as NativeWebSocket)(url, null, {
      headers: { Authorization: formatAuthorization(token) },
    }),
};
