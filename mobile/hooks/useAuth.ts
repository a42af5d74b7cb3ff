import type { ActivateRequest, LoginRequest, ResetRequest } from '@lotline/core';
import { useStore } from 'zustand';
import { useSessionManager } from '@/context/AppContext';
import * as authApi from '@/services/api/auth';
import type { CodePurpose } from '@/types/navigation';

export function useSessionState() {
  return useStore(useSessionManager().store);
}

export function useAuth() {
  const sessionManager = useSessionManager();
  const client = sessionManager.anonymousClient;
  return {
    signIn: async (request: LoginRequest) => {
      await sessionManager.startSession({
        ...(await authApi.logIn(client, request)),
        email: request.email,
      });
    },
    activateLogin: async (request: ActivateRequest) => {
      await sessionManager.startSession({
        ...(await authApi.activateLogin(client, request)),
        email: request.email,
      });
    },
    requestCode: (purpose: CodePurpose, email: string) =>
      purpose === 'signup'
        ? authApi.requestSignupCode(client, email)
        : authApi.requestResetCode(client, email),
    resetPassword: (request: ResetRequest) => authApi.resetPassword(client, request),
    createCompany: (name: string) => sessionManager.createCompany(name),
    signOut: () => sessionManager.signOut(),
  };
}
