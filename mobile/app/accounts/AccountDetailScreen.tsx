import { canManageAccount } from '@lotline/core';
import { AccountSummary } from '@/components/account/AccountSummary';
import { ActivitySection } from '@/components/activity/ActivitySection';
import { AttachmentSection } from '@/components/attachment/AttachmentSection';
import { ContactSection } from '@/components/contact/ContactSection';
import { JobsiteSection } from '@/components/jobsite/JobsiteSection';
import {
  DeleteRecordButton,
  EditHistoryButton,
  MissingRecordScreen,
} from '@/components/sync/RecordActions';
import { TaskSection } from '@/components/task/TaskSection';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useCurrentMember, useRow } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';

export function AccountDetailScreen({ navigation, route }: ScreenProps<'AccountDetail'>) {
  const { id } = route.params;
  const account = useRow('account', id);
  const currentMember = useCurrentMember();
  if (!account) return <MissingRecordScreen entity="account" />;
  return (
    <Screen
      title="Overview"
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit account"
            onPress={() => navigation.navigate('AccountForm', { id })}
          />
          {canManageAccount(account, currentMember) && (
            <DeleteRecordButton
              entity="account"
              id={id}
              consequence="Its contacts, jobsites, activity, tasks and files are deleted too, for everyone."
            />
          )}
        </>
      }
    >
      <ScrollContent>
        <AccountSummary account={account} />
        <ContactSection accountId={id} />
        <JobsiteSection accountId={id} />
        <ActivitySection accountId={id} />
        <TaskSection accountId={id} />
        <AttachmentSection accountId={id} />
        <EditHistoryButton entity="account" id={id} />
      </ScrollContent>
    </Screen>
  );
}
