import type { Schema } from '../src/api/types';

/** Replaces React Native's global `WebSocket`. A test calls the server's side. */
export class FakeSocket {
  static instances: FakeSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  isClosed = false;

  constructor(
    readonly url: string,
    readonly protocols: unknown,
    readonly options: { headers: Record<string, string> },
  ) {
    FakeSocket.instances.push(this);
  }

  static getLatest() {
    return FakeSocket.instances.at(-1)!;
  }

  acceptConnection() {
    this.onopen?.();
  }

  sendEvent(event: Schema['RealtimeEvent']) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }
}
