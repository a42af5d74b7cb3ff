import { DEACTIVATED_CODE, rowSchemas } from '@lotline/core';
import { attemptAsync, noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { logOut } from '@/services/api/auth';
import type { ResponseError } from '@/services/api/errors';
import type { HttpClient, HttpClientOptions } from '@/services/api/httpClient';
import { createCompany } from '@/services/api/team';
import type { SecretStore } from '@/services/device/ports';
import { parseJson } from '@/utils/parseJson';
import {
  startMemberServices,
  type MemberServices,
  type ServiceDependencies,
} from './memberServices';

const SESSION_KEY = 'lotline.session';

const sessionSchema = z.object({
  serverUrl: z.string(),
  email: z.string(),
  token: z.string(),
  member: rowSchemas.member.pick({ id: true, companyId: true, role: true }).nullable(),
});

type Session = z.output<typeof sessionSchema>;

export type SessionState =
  | { status: 'loading' }
  /** `email` and `message` are set when the server ended the session. */
  | { status: 'signedOut'; email?: string; message?: string }
  | { status: 'noCompany'; session: Session; client: HttpClient }
  | { status: 'signedIn'; session: Session; client: HttpClient; services: MemberServices };

interface SessionDependencies extends ServiceDependencies {
  serverUrl: string;
  secrets: SecretStore;
  createClient: (options: HttpClientOptions) => HttpClient;
}

/** Owns the stored session, and starts and stops the signed-in member's services. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));
  /** For the calls that need no session. */
  readonly anonymousClient: HttpClient;

  constructor(private readonly dependencies: SessionDependencies) {
    this.anonymousClient = dependencies.createClient({ serverUrl: dependencies.serverUrl });
  }

  /** Needs no network. A session that another server issued is ignored. */
  async restoreSession(): Promise<void> {
    const [, text] = await attemptAsync(() => this.dependencies.secrets.getItem(SESSION_KEY));
    const session = parseJson(sessionSchema, text);
    if (session?.serverUrl === this.dependencies.serverUrl) this.activateSession(session);
    else this.store.setState({ status: 'signedOut' }, true);
  }

  async startSession(credentials: Omit<Session, 'serverUrl'>): Promise<void> {
    const session = sessionSchema.parse({ ...credentials, serverUrl: this.dependencies.serverUrl });
    await this.dependencies.secrets.setItem(SESSION_KEY, JSON.stringify(session));
    // Two engines must never share one member's storage, even after two overlapping sign-ins.
    await this.stopServices();
    this.activateSession(session);
  }

  /** Stops syncing without ending the stored session. */
  async stopServices(): Promise<void> {
    const state = this.store.getState();
    if (state.status === 'signedIn') await state.services.stopServices();
  }

  async createCompany(name: string): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'noCompany') return;
    const { member } = await createCompany(state.client, name);
    await this.startSession({ ...state.session, member });
  }

  /** Works offline, in which case the server's session is left to expire. */
  async signOut(): Promise<void> {
    const state = this.store.getState();
    if (!('client' in state)) return;
    logOut(state.client).catch(noop);
    await this.endSession({ shouldClearCaches: true });
  }

  private activateSession(session: Session): void {
    const { serverUrl, token, member } = session;
    const client = this.dependencies.createClient({
      serverUrl,
      token,
      onUnauthorized: (error) => this.handleUnauthorized(session, error),
    });
    if (!member) return this.store.setState({ status: 'noCompany', session, client }, true);
    const services = startMemberServices(this.dependencies, client, member);
    this.store.setState({ status: 'signedIn', session, client, services }, true);
  }

  private handleUnauthorized(session: Session, { code, message }: ResponseError): void {
    const state = this.store.getState();
    const isCurrentSession = 'session' in state && state.session === session;
    if (!isCurrentSession) return;
    this.endSession({
      shouldClearCaches: code === DEACTIVATED_CODE,
      email: session.email,
      message,
    }).catch(noop);
  }

  private async endSession({
    shouldClearCaches,
    ...details
  }: {
    shouldClearCaches: boolean;
    email?: string;
    message?: string;
  }): Promise<void> {
    const state = this.store.getState();
    const services = state.status === 'signedIn' ? state.services : undefined;
    this.store.setState({ status: 'loading' }, true);
    try {
      await services?.stopServices();
      await Promise.all([
        this.dependencies.secrets.removeItem(SESSION_KEY),
        shouldClearCaches ? services?.clearCaches() : undefined,
      ]);
    } finally {
      this.store.setState({ status: 'signedOut', ...details }, true);
    }
  }
}
