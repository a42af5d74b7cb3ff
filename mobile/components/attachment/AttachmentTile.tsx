import { isImageType, type Attachment } from '@lotline/core';
import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PendingMark } from '@/components/record/PendingMark';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useServices } from '@/context/AppContext';
import { useFileActions, useLocalFileUri } from '@/hooks/useAttachments';
import { usePressAction } from '@/hooks/usePressAction';
import type { Upload } from '@/services/attachments/uploadQueue';
import { UploadStatus } from './UploadStatus';

interface AttachmentTileProps {
  file: Attachment | Upload;
  onLongPress: () => void;
}

function Thumbnail({ file }: Pick<AttachmentTileProps, 'file'>) {
  const { data: uri } = useLocalFileUri(file, 'thumbnail');
  if (!uri) return null;
  // The file is already local, and a disk cache would keep a copy after sign-out.
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit="cover"
      accessibilityLabel="Thumbnail"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function AttachmentTile({ file, onLongPress }: AttachmentTileProps) {
  const { uploader } = useServices();
  const { openFile } = useFileActions();
  const upload = 'hasFailed' in file ? file : undefined;
  const { isRunning, runAction } = usePressAction(() =>
    upload?.hasFailed ? uploader.retryUpload(upload.id) : openFile(file),
  );
  const isImage = isImageType(file.mimeType);
  return (
    <View style={styles.cell}>
      <Touchable
        accessibilityActions={[{ name: 'longpress', label: 'Rename or delete' }]}
        onAccessibilityAction={onLongPress}
        disabled={isRunning}
        onPress={runAction}
        onLongPress={onLongPress}
        style={styles.tile}
      >
        {isRunning ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon
            name={isImage ? 'image-outline' : 'document-text-outline'}
            size={28}
            color={colors.accent}
          />
        )}
        <AppText
          variant="badge"
          color={colors.textSecondary}
          isCentered
          numberOfLines={2}
          style={styles.fileName}
        >
          {file.fileName}
        </AppText>
        {isImage && <Thumbnail file={file} />}
        <View style={styles.pendingMark}>
          <PendingMark entity="attachment" id={file.id} />
        </View>
        {upload && <UploadStatus upload={upload} style={styles.status} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.accentTint,
  },
  fileName: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
  pendingMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: colors.card,
  },
  status: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
