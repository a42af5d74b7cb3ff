import { AccountDetailScreen } from '@/app/accounts/AccountDetailScreen';
import { AccountFormScreen } from '@/app/accounts/AccountFormScreen';
import { AccountActivityScreen } from '@/app/activities/AccountActivityScreen';
import { ActivityFormScreen } from '@/app/activities/ActivityFormScreen';
import { AttachmentViewerScreen } from '@/app/attachments/AttachmentViewerScreen';
import { ContactDetailScreen } from '@/app/contacts/ContactDetailScreen';
import { ContactFormScreen } from '@/app/contacts/ContactFormScreen';
import { LoadFailureScreen } from '@/app/errors/LoadFailureScreen';
import { JobsiteDetailScreen } from '@/app/jobsites/JobsiteDetailScreen';
import { JobsiteFormScreen } from '@/app/jobsites/JobsiteFormScreen';
import { ProfileScreen } from '@/app/more/ProfileScreen';
import { EditHistoryScreen } from '@/app/sync/EditHistoryScreen';
import { NeedsAttentionScreen } from '@/app/sync/NeedsAttentionScreen';
import { PendingChangesScreen } from '@/app/sync/PendingChangesScreen';
import { TaskDetailScreen } from '@/app/tasks/TaskDetailScreen';
import { TaskFormScreen } from '@/app/tasks/TaskFormScreen';
import { TaskListScreen } from '@/app/tasks/TaskListScreen';
import { InviteScreen } from '@/app/team/InviteScreen';
import { MemberDetailScreen } from '@/app/team/MemberDetailScreen';
import { TeamScreen } from '@/app/team/TeamScreen';
import { LogContactPrompt } from '@/components/contact/LogContactPrompt';
import { useCurrentMember } from '@/hooks/useRows';
import { useSyncState } from '@/hooks/useSyncState';
import { hasLoaded } from '@/services/sync/store';
import { HomeTabs } from './HomeTabs';
import { Stack, STACK_OPTIONS } from './stack';

export function MemberNavigator() {
  const hasLoadFailed = useSyncState((state) => state.hasLoadFailed);
  const hasLoadedAccounts = useSyncState((state) => hasLoaded(state, 'accounts'));
  const { role } = useCurrentMember();
  if (hasLoadFailed) return <LoadFailureScreen />;
  // The splash screen stays until the first view is rendered.
  if (!hasLoadedAccounts) return null;
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
        <Stack.Screen name="AccountForm" component={AccountFormScreen} />
        <Stack.Screen name="AccountActivity" component={AccountActivityScreen} />
        <Stack.Screen name="ActivityForm" component={ActivityFormScreen} />
        <Stack.Screen name="AttachmentViewer" component={AttachmentViewerScreen} />
        <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
        <Stack.Screen name="ContactForm" component={ContactFormScreen} />
        <Stack.Screen name="JobsiteDetail" component={JobsiteDetailScreen} />
        <Stack.Screen name="JobsiteForm" component={JobsiteFormScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="EditHistory" component={EditHistoryScreen} />
        <Stack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
        <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="TaskForm" component={TaskFormScreen} />
        <Stack.Screen name="TaskList" component={TaskListScreen} />

        {role === 'manager' && (
          <Stack.Group>
            <Stack.Screen name="Team" component={TeamScreen} />
            <Stack.Screen name="Invite" component={InviteScreen} />
            <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      <LogContactPrompt />
    </>
  );
}
