import { DiscardButton } from '@/components/sync/NoticeCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/TextLines';
import { useServices } from '@/context/AppContext';
import { useFileActions } from '@/hooks/useAttachments';
import { useRow } from '@/hooks/useRows';
import type { Upload } from '@/services/attachments/uploadQueue';
import { joinDetails } from '@/utils/format';
import { UPLOAD_FAILED_LABEL, UploadStatus } from './UploadStatus';

/** Keeps an unsent file reachable even when its account has been deleted. */
export function PendingUploadCard({ upload }: { upload: Upload }) {
  const { uploader } = useServices();
  const { openFile } = useFileActions();
  const account = useRow('account', upload.accountId);
  return (
    <Card>
      <AppText variant="heading">{joinDetails('New file', account?.name)}</AppText>
      <AppText>{upload.fileName}</AppText>
      <ErrorText message={upload.refusal} />
      {upload.hasFailed ? (
        <Button
          variant="danger"
          label={UPLOAD_FAILED_LABEL}
          onPress={() => uploader.retryUpload(upload.id)}
        />
      ) : (
        <UploadStatus upload={upload} />
      )}
      <HStack isWrapping>
        <Button variant="outline" label="Open" onPress={() => openFile(upload)} />
        <DiscardButton onDiscard={() => uploader.deleteAttachment(upload.id)} />
      </HStack>
    </Card>
  );
}
