import type { Schema } from '../api/types';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** A connection that drops sooner counts as a failed attempt, so that a flapping server is not flooded. */
const STABLE_CONNECTION_MS = 10_000;

export type ConnectionOptions = {
  openSocket: () => WebSocket;
  onOpen: () => void;
  onEvent: (event: Schema['RealtimeEvent']) => void;
  /** `wasOpen` is false when the attempt to connect failed. */
  onDrop: (wasOpen: boolean) => void;
};

/** Doubles with each attempt. The random half spreads out the clients of a server that restarts. */
function getRetryDelay(attemptCount: number): number {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function openConnection({ openSocket, onOpen, onEvent, onDrop }: ConnectionOptions): () => void {
  let socket: WebSocket;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;

  function connectSocket(): void {
    let openedAt: number | null = null;
    socket = openSocket();
    socket.onopen = () => {
      openedAt = Date.now();
      onOpen();
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data as string) as Schema['RealtimeEvent']);
    socket.onclose = () => {
      if (openedAt !== null && Date.now() - openedAt >= STABLE_CONNECTION_MS) attemptCount = 0;
      retryTimeout = setTimeout(connectSocket, getRetryDelay(attemptCount));
      attemptCount += 1;
      onDrop(openedAt !== null);
    };
  }

  connectSocket();
  return () => {
    clearTimeout(retryTimeout);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
