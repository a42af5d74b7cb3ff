import { formatAddress } from '@lotline/core';
import { AttachmentSection } from '@/components/attachment/AttachmentSection';
import {
  DeleteRecordButton,
  EditHistoryButton,
  MissingRecordScreen,
} from '@/components/sync/RecordActions';
import { RecordTitle } from '@/components/sync/RecordLink';
import { TaskSection } from '@/components/task/TaskSection';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { IconLine, LabeledText } from '@/components/ui/TextLines';
import { useOpenDirections } from '@/hooks/useAddresses';
import { useRow } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';
import { formatLotSize } from '@/utils/format';

export function JobsiteDetailScreen({ navigation, route }: ScreenProps<'JobsiteDetail'>) {
  const { id } = route.params;
  const jobsite = useRow('jobsite', id);
  const account = useRow('account', jobsite?.accountId);
  const openDirections = useOpenDirections(jobsite?.address);
  if (!jobsite) return <MissingRecordScreen entity="jobsite" />;
  return (
    <Screen
      title="Jobsite"
      subtitle={account?.name}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit jobsite"
            onPress={() => navigation.navigate('JobsiteForm', { id })}
          />
          <DeleteRecordButton
            entity="jobsite"
            id={id}
            consequence="Its tasks, activity and files stay on the account."
          />
        </>
      }
    >
      <ScrollContent>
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
        <EditHistoryButton entity="jobsite" id={id} />
      </ScrollContent>
    </Screen>
  );
}
