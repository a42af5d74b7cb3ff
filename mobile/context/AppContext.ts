import { createContext, use, type Context } from 'react';
import type { Device } from '@/services/device/device';
import type { MemberServices } from '@/services/session/memberServices';
import type { SessionManager } from '@/services/session/sessionManager';

export const DeviceContext = createContext<Device | undefined>(undefined);
export const SessionContext = createContext<SessionManager | undefined>(undefined);
/** Has a value only while a member is signed in. */
export const ServicesContext = createContext<MemberServices | undefined>(undefined);

function useRequiredContext<T>(context: Context<T | undefined>, contextName: string): T {
  const value = use(context);
  if (!value) throw new Error(`${contextName} has no value at this position in the tree`);
  return value;
}

export const useDevice = () => useRequiredContext(DeviceContext, 'DeviceContext');
export const useSessionManager = () => useRequiredContext(SessionContext, 'SessionContext');
export const useServices = () => useRequiredContext(ServicesContext, 'ServicesContext');
