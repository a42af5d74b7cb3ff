import { formatAddress } from '@lotline/core';
import { AttachmentSection } from '@/components/attachment/AttachmentSection';
import { MissingRecordScreen } from '@/components/record/MissingRecordScreen';
import { RecordScreen } from '@/components/record/RecordScreen';
import { RecordTitle } from '@/components/record/RecordTitle';
import { TaskSection } from '@/components/task/TaskSection';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine, LabeledText } from '@/components/ui/TextLines';
import { useOpenDirections } from '@/hooks/useAddresses';
import { useRow } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';
import { formatLotSize } from '@/utils/format';

export function JobsiteDetailScreen({ route }: ScreenProps<'JobsiteDetail'>) {
  const { id } = route.params;
  const jobsite = useRow('jobsite', id);
  const account = useRow('account', jobsite?.accountId);
  const openDirections = useOpenDirections(jobsite?.address);
  if (!jobsite) return <MissingRecordScreen entity="jobsite" />;
  return (
    <RecordScreen
      entity="jobsite"
      id={id}
      title="Jobsite"
      subtitle={account?.name}
      deleteConsequence="Its tasks, activity and files stay on the account."
    >
      <Card>
        <RecordTitle entity="jobsite" row={jobsite} />
        <IconLine icon="location-outline" text={formatAddress(jobsite.address)} />
        {jobsite.areaSqm != null && (
          <IconLine icon="resize-outline" text={formatLotSize(jobsite.areaSqm)} />
        )}
        <LabeledText label="Access notes" text={jobsite.accessNotes} />
        <Button
          variant="outline"
          icon="navigate-outline"
          label="Directions"
          onPress={openDirections}
        />
        {!openDirections && (
          <AppText variant="caption" isCentered>
            Add an address first
          </AppText>
        )}
      </Card>
      <TaskSection accountId={jobsite.accountId} jobsiteId={id} />
      <AttachmentSection accountId={jobsite.accountId} jobsiteId={id} />
    </RecordScreen>
  );
}
