import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InlineErrorButton } from '@/components/ui/InlineErrorButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { ErrorText } from '@/components/ui/TextLines';
import { useDevice } from '@/context/AppContext';
import { PermissionDeniedError, type FileSource, type PickedFile } from '@/services/device/ports';

const PERMISSION_EXPLANATIONS = {
  camera: 'Lotline needs the camera to photograph a property.',
  library: 'Lotline needs your photo library to attach photos you have already taken.',
};

interface AddAttachmentSheetProps {
  onPick: (files: PickedFile[]) => void;
  onClose: () => void;
}

export function AddAttachmentSheet({ onPick, onClose }: AddAttachmentSheetProps) {
  const { media, links } = useDevice();
  const [error, setError] = useState<unknown>();

  // The sheet stays open during picking, because iOS cannot present a picker while a modal closes.
  function pickFiles(source: FileSource) {
    media.pickFiles(source).then((files) => {
      onClose();
      onPick(files);
    }, setError);
  }

  return (
    <Sheet title="Add a photo or file" onClose={onClose}>
      {error instanceof PermissionDeniedError ? (
        <Card>
          <AppText role="alert">
            {PERMISSION_EXPLANATIONS[error.source]} Allow it in Settings, or choose a file instead.
          </AppText>
          <InlineErrorButton
            variant="outline"
            label="Open Settings"
            onPress={() => links.openSettings()}
          />
        </Card>
      ) : (
        error !== undefined && (
          <ErrorText message="That couldn’t be opened on this phone. Try another option." />
        )
      )}
      <MenuRow icon="camera-outline" title="Take photo" onPress={() => pickFiles('camera')} />
      <MenuRow
        icon="images-outline"
        tone="sky"
        title="Choose from library"
        onPress={() => pickFiles('library')}
      />
      <MenuRow
        icon="document-outline"
        tone="amber"
        title="Choose file"
        onPress={() => pickFiles('documents')}
      />
    </Sheet>
  );
}
