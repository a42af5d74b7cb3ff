import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export function getTimeMinutesAgo(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

/**
 * Without `overrides.createdAt` the change is timed in the future, so the server's cap makes it the
 * latest.
 */
export function buildChange(op, entity, entityId, payload = {}, overrides = {}) {
  return {
    id: randomUUID(),
    entity,
    entityId,
    op,
    payload,
    attempts: 0,
    createdAt: getTimeMinutesAgo(-60),
    ...overrides,
  };
}

export function buildLead(payload = {}, overrides = {}) {
  return buildChange('create', 'account', randomUUID(), { name: 'Lead', ...payload }, overrides);
}

/** A client of the protocol's plain forms. It shares no code with the app. */
export class ApiClient {
  constructor(serverUrl, { token, member, email } = {}) {
    Object.assign(this, { serverUrl, token, member, email });
  }

  async sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('application/json');
    const responseBody = hasJsonBody
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  /** Returns the body, and throws unless the status is 2xx. */
  async requestBody(method, path, body) {
    const response = await this.sendRequest(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path} returned ${response.status}: ${response.body.message}`);
    return response.body;
  }

  async pushChanges(changes) {
    return (await this.requestBody('POST', '/changes', { changes })).results;
  }

  async pushChange(op, entity, entityId, payload, overrides) {
    const [result] = await this.pushChanges([
      buildChange(op, entity, entityId, payload, overrides),
    ]);
    return result;
  }

  /** The row is created an hour ago by default, so that a test can time edits after it. */
  async createRow(entity, payload, createdAt = getTimeMinutesAgo(60)) {
    const result = await this.pushChange('create', entity, randomUUID(), payload, { createdAt });
    if (result.status !== 'ok')
      throw new Error(`Creating ${entity} failed: ${JSON.stringify(result)}`);
    return result.row;
  }

  fetchPage(query = {}) {
    return this.requestBody('GET', `/sync?${new URLSearchParams(query)}`);
  }

  /** Follows `next` until `hasMore` is false. */
  async pullRows(query = {}) {
    const rows = {};
    let page;
    do {
      page = await this.fetchPage(page ? { ...query, since: page.next } : query);
      for (const [key, pageRows] of Object.entries(page.rows)) (rows[key] ??= []).push(...pageRows);
    } while (page.hasMore);
    return { rows, next: page.next };
  }

  async fetchRow(id) {
    const { rows } = await this.pullRows();
    return Object.values(rows)
      .flat()
      .findLast((row) => row.id === id);
  }

  uploadFile(fields, bytes, fileName) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([bytes]), fileName);
    return this.sendRequest('POST', '/attachments', form);
  }
}

async function activateLogin(server, email, displayName) {
  const code = await server.inbox.readCode(email);
  const session = await new ApiClient(server.url).requestBody('POST', '/auth/activate', {
    email,
    code,
    displayName,
    password: PASSWORD,
  });
  return new ApiClient(server.url, { ...session, email });
}

/** Returns the client of a new login that has no company. */
export async function signUp(server, displayName = 'Morgan Hale') {
  const email = createEmail();
  await new ApiClient(server.url).requestBody('POST', '/auth/signup', { email });
  return activateLogin(server, email, displayName);
}

/** Returns the client of a new company's manager. */
export async function createManager(server, displayName) {
  const client = await signUp(server, displayName);
  client.member = (await client.requestBody('POST', '/companies', { name: 'Greenway' })).member;
  return client;
}

export async function addMember(
  server,
  manager,
  { displayName = 'Sam Ortiz', role, email = createEmail() } = {},
) {
  await manager.requestBody('POST', '/members/invite', { email, role });
  return activateLogin(server, email, displayName);
}
