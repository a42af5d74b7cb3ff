import { canManageAccount } from '@lotline/core';
import { AccountSummary } from '@/components/account/AccountSummary';
import { ActivitySection } from '@/components/activity/ActivitySection';
import { AttachmentSection } from '@/components/attachment/AttachmentSection';
import { ContactSection } from '@/components/contact/ContactSection';
import { JobsiteSection } from '@/components/jobsite/JobsiteSection';
import { MissingRecordScreen } from '@/components/record/MissingRecordScreen';
import { RecordScreen } from '@/components/record/RecordScreen';
import { TaskSection } from '@/components/task/TaskSection';
import { useCurrentMember, useRow } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';

export function AccountDetailScreen({ route }: ScreenProps<'AccountDetail'>) {
  const { id } = route.params;
  const account = useRow('account', id);
  const currentMember = useCurrentMember();
  if (!account) return <MissingRecordScreen entity="account" />;
  return (
    <RecordScreen
      entity="account"
      id={id}
      title="Overview"
      canDelete={canManageAccount(account, currentMember)}
      deleteConsequence="Its contacts, jobsites, activity, tasks and files are deleted too, for everyone."
    >
      <AccountSummary account={account} />
      <ContactSection accountId={id} />
      <JobsiteSection accountId={id} />
      <ActivitySection accountId={id} />
      <TaskSection accountId={id} />
      <AttachmentSection accountId={id} />
    </RecordScreen>
  );
}
