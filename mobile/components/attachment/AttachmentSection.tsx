import type { Attachment } from '@lotline/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { SectionCard } from '@/components/ui/SectionCard';
import { spacing } from '@/constants/theme';
import { useAddFiles, useAttachmentList } from '@/hooks/useAttachments';
import type { Upload, UploadTarget } from '@/services/attachments/uploadQueue';
import { AddAttachmentSheet } from './AddAttachmentSheet';
import { AttachmentActionSheet } from './AttachmentActionSheet';
import { AttachmentTile } from './AttachmentTile';

export function AttachmentSection(target: UploadTarget) {
  const files = useAttachmentList(target);
  const addFiles = useAddFiles(target);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedFile, setSelectedFile] = useState<Attachment | Upload>();
  return (
    <>
      <SectionCard
        title="Attachments"
        count={files.length}
        emptyHint="Add photos, plans and quotes."
        addButton={{ label: 'Add attachment', onPress: () => setIsAdding(true) }}
      >
        <ExpandableList
          items={files}
          itemName="files"
          initialCount={9}
          style={styles.grid}
          renderItem={(file) => (
            <AttachmentTile file={file} onLongPress={() => setSelectedFile(file)} />
          )}
        />
      </SectionCard>
      {isAdding && (
        <AddAttachmentSheet
          onPick={(pickedFiles) => void addFiles(pickedFiles)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {selectedFile && (
        <AttachmentActionSheet file={selectedFile} onClose={() => setSelectedFile(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, margin: -spacing.xs },
});
