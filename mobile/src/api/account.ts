import { sendRequest } from './sendRequest';
import type { Schema } from './types';

export const requestSignInCode = (body: Schema['SignInCodeInput']) =>
  // The server answers only once the mail server has accepted the message.
  sendRequest('post', '/auth/request-code', { body, timeout: 20_000 });

export const verifySignInCode = (body: Schema['VerificationInput']) =>
  sendRequest('post', '/auth/verify', { body });

export const revokeToken = () => sendRequest('post', '/auth/sign-out', {});

export const getMe = () => sendRequest('get', '/me', {});

export const updateMe = (body: Schema['UserPatch']) => sendRequest('patch', '/me', { body });

export const deleteMe = () => sendRequest('delete', '/me', {});

export const registerPushToken = (body: Schema['PushTokenInput']) =>
  sendRequest('put', '/me/push-token', { body });
