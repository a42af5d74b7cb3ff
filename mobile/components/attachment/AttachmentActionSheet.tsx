import { fieldSchemas, type Attachment } from '@lotline/core';
import { useState } from 'react';
import { ConfirmPrompt } from '@/components/ui/ConfirmSheet';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/context/AppContext';
import { useRequestForm } from '@/hooks/useSubmitForm';
import type { Upload } from '@/services/attachments/uploadQueue';

interface AttachmentActionSheetProps {
  file: Attachment | Upload;
  onClose: () => void;
}

function RenameForm({ file, onClose }: AttachmentActionSheetProps) {
  const { uploader } = useServices();
  const form = useRequestForm(
    fieldSchemas.attachment,
    { fileName: file.fileName },
    async ({ fileName }) => {
      await uploader.renameAttachment(file.id, fileName);
      onClose();
    },
  );
  return (
    <>
      <TextField
        control={form.control}
        name="fileName"
        label="File name"
        isRequired
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

export function AttachmentActionSheet({ file, onClose }: AttachmentActionSheetProps) {
  const { uploader } = useServices();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  return (
    <Sheet title={file.fileName} onClose={onClose}>
      {step === 'menu' && (
        <>
          <MenuRow icon="create-outline" title="Rename" onPress={() => setStep('rename')} />
          <MenuRow
            icon="trash-outline"
            tone="red"
            title="Delete"
            onPress={() => setStep('delete')}
          />
        </>
      )}
      {step === 'rename' && <RenameForm file={file} onClose={onClose} />}
      {step === 'delete' && (
        <ConfirmPrompt
          message="Delete this file for everyone? This can’t be undone."
          confirmButton={{
            label: 'Delete file',
            onPress: () => uploader.deleteAttachment(file.id).then(onClose),
          }}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
