import {
  companyResponseSchema,
  rowSchemas,
  type InviteRequest,
  type MemberUpdate,
} from '@lotline/core';
import type { HttpClient } from './httpClient';

export function createCompany(client: HttpClient, name: string) {
  return client.requestJson(companyResponseSchema, {
    method: 'POST',
    url: '/companies',
    data: { name },
  });
}

export function inviteMember(client: HttpClient, data: InviteRequest) {
  return client.postCommand('/members/invite', data);
}

export function updateMember(client: HttpClient, memberId: string, data: MemberUpdate) {
  return client.requestJson(rowSchemas.member, {
    method: 'PATCH',
    url: `/members/${memberId}`,
    data,
  });
}
