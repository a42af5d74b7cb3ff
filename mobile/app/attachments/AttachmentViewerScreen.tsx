import { isImageType } from '@lotline/core';
import { Image } from 'expo-image';
import { Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingIndicator } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';
import { useDevice } from '@/context/AppContext';
import { useFileActions, useLocalFileUri } from '@/hooks/useAttachments';
import type { FileDescriptor } from '@/services/attachments/fileLocations';
import type { ScreenProps } from '@/types/navigation';

function UnsupportedFile() {
  return (
    <EmptyState
      icon="document-outline"
      title="This file can’t be shown here."
      hint="Use the share button to open it in another app."
    />
  );
}

function FileContent({ file }: { file: FileDescriptor }) {
  const { PdfViewer } = useDevice();
  const { data: uri, error, refetch } = useLocalFileUri(file, 'file');
  const [isUnsupported, setIsUnsupported] = useState(false);
  const markUnsupported = () => setIsUnsupported(true);

  if (error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This file isn’t on your phone yet."
        hint={error.message}
      >
        <Button variant="outline" label="Try again" onPress={refetch} />
      </EmptyState>
    );
  }
  if (!uri) return <LoadingIndicator />;
  if (isUnsupported) return <UnsupportedFile />;
  if (isImageType(file.mimeType)) {
    return (
      <Image
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel={file.fileName}
        onError={markUnsupported}
        style={styles.image}
      />
    );
  }
  return (
    <ErrorBoundary FallbackComponent={UnsupportedFile}>
      <Suspense fallback={<LoadingIndicator />}>
        <PdfViewer uri={uri} onError={markUnsupported} />
      </Suspense>
    </ErrorBoundary>
  );
}

export function AttachmentViewerScreen({ route }: ScreenProps<'AttachmentViewer'>) {
  const file = route.params;
  const { shareFile } = useFileActions();
  return (
    <Screen
      title={isImageType(file.mimeType) ? 'View photo' : 'View file'}
      subtitle={file.fileName}
      actions={<IconButton icon="share-outline" label="Share" onPress={() => shareFile(file)} />}
    >
      <FileContent file={file} />
    </Screen>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, backgroundColor: colors.tabBar } });
