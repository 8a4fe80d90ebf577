import { sendRequest } from './sendRequest';

/** Probes the server. The HTTP client records the outcome as the online state, so a failure needs no handling. */
export async function checkConnection(): Promise<void> {
  await sendRequest('get', '/readyz', {}).catch(() => undefined);
}
