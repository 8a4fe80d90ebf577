import { assertSuccess, createApiClient, type Schemas } from './apiClient';

type Mail = { subject: string; text: string };
type PushMessage = { type: Schemas['NotificationType']; title: string; body: string };

/** Calls the routes that only the dev server has. */
export class DevServerClient {
  constructor(readonly url: string) {}

  /** Lists the mail sent to `recipient`, oldest first. */
  listMail(recipient: string): Promise<Mail[]> {
    return this.listItems(`/dev/mail?recipient=${encodeURIComponent(recipient)}`);
  }

  /** Lists what the fake PushGateway was given for `userId`, oldest first. */
  listPushMessages(userId: string): Promise<PushMessage[]> {
    return this.listItems(`/dev/push?userId=${userId}`);
  }

  /** Returns the newest sign-in code mailed to `email`. */
  async getSignInCode(email: string): Promise<string> {
    const mails = await this.listMail(email);
    const code = mails.flatMap((mail) => mail.text.match(/\b\d{8}\b/) ?? []).at(-1);
    if (!code) throw new Error(`No mail to ${email} contains a sign-in code.`);
    return code;
  }

  /** Signs in through the production routes, with the code from the mail recorder. */
  async signIn(email: string, language: Schemas['Language']): Promise<Schemas['AuthSession']> {
    const api = createApiClient(this.url);
    await api.post('/auth/request-code', { body: { email, language } });
    return api.post('/auth/verify', { body: { email, code: await this.getSignInCode(email) } });
  }

  async setClock(currentTime: Date): Promise<void> {
    await this.sendRequest('POST', '/dev/clock', { currentTime });
  }

  /** Runs every job once, and resolves when their notifications are dispatched. */
  async runJobs(): Promise<void> {
    await this.sendRequest('POST', '/dev/jobs/run');
  }

  private async listItems<Item>(path: string): Promise<Item[]> {
    const response = await this.sendRequest('GET', path);
    return ((await response.json()) as { items: Item[] }).items;
  }

  private async sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(this.url + path, { method, headers, body: JSON.stringify(body) });
    await assertSuccess(method, response);
    return response;
  }
}
