import { IconLine } from '@/components/ui/TextLines';
import { tones } from '@/constants/theme';
import { useSyncState } from '@/hooks/useSyncState';

export function ConnectionRequiredNote() {
  const isOffline = useSyncState(({ failure }) => failure === 'offline');
  if (!isOffline) return null;
  return (
    <IconLine
      icon="cloud-offline-outline"
      color={tones.amber.text}
      text="Changes here need a connection."
    />
  );
}
