import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { VStack } from '@/components/ui/Layout';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useUploadProgress } from '@/hooks/useAttachments';
import type { Upload } from '@/services/attachments/uploadQueue';

export const UPLOAD_FAILED_LABEL = 'Upload failed – tap to retry';

export function UploadStatus({ upload, style }: { upload: Upload; style?: StyleProp<ViewStyle> }) {
  const fraction = useUploadProgress(upload.id);
  const percent = Math.round((fraction ?? 0) * 100);
  const { text, background } = upload.hasFailed ? tones.red : tones.amber;
  return (
    <VStack style={[styles.container, { backgroundColor: background }, style]}>
      {fraction === undefined ? (
        <AppText variant="badge" color={text} isCentered maxFontSizeMultiplier={1.3}>
          {upload.hasFailed ? UPLOAD_FAILED_LABEL : 'Waiting to upload'}
        </AppText>
      ) : (
        <View
          role="progressbar"
          aria-label="Uploading"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xs, borderRadius: radii.tag },
  track: {
    margin: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  bar: { height: 8, backgroundColor: colors.accent },
});
