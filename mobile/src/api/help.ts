import { sendRequest } from './sendRequest';
import type { Language, Schema } from './types';

export const listFaqEntries = (language: Language) => sendRequest('get', '/faq', { query: { language } });

export const createSupportMessage = (body: Schema['SupportMessageInput']) =>
  sendRequest('post', '/support', { body });
