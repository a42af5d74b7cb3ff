import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '@/constants/theme';
import type { PdfViewerProps } from '../device';

export default function NativePdfViewer({ uri, onError }: PdfViewerProps) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.document} />;
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: colors.page },
});
