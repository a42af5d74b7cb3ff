import {
  sessionResponseSchema,
  type ActivateRequest,
  type LoginRequest,
  type ResetRequest,
} from '@lotline/core';
import type { HttpClient } from './httpClient';

export function logIn(client: HttpClient, data: LoginRequest) {
  return client.requestJson(sessionResponseSchema, { method: 'POST', url: '/auth/login', data });
}

export function logOut(client: HttpClient) {
  return client.postCommand('/auth/logout');
}

export function requestSignupCode(client: HttpClient, email: string) {
  return client.postCommand('/auth/signup', { email });
}

export function activateLogin(client: HttpClient, data: ActivateRequest) {
  return client.requestJson(sessionResponseSchema, { method: 'POST', url: '/auth/activate', data });
}

export function requestResetCode(client: HttpClient, email: string) {
  return client.postCommand('/auth/forgot', { email });
}

export function resetPassword(client: HttpClient, data: ResetRequest) {
  return client.postCommand('/auth/reset', data);
}
