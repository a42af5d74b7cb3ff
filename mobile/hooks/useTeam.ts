import type { InviteRequest, Member, MemberUpdate } from '@lotline/core';
import { useServices } from '@/context/AppContext';
import * as teamApi from '@/services/api/team';
import { useRows } from './useRows';

export function useActiveMembers(): Member[] {
  return useRows('member').filter((member) => member.active);
}

/** Team changes are not queued. They need a connection. */
export function useTeamActions() {
  const { client, engine } = useServices();
  return {
    inviteMember: (request: InviteRequest) => teamApi.inviteMember(client, request),
    updateMember: async (memberId: string, update: MemberUpdate) => {
      await teamApi.updateMember(client, memberId, update);
      await engine.requestSync();
    },
  };
}
