import type { Entity } from '@lotline/core';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { tones } from '@/constants/theme';
import { useIsPending } from '@/hooks/useRows';

export function PendingMark({ entity, id }: { entity: Entity; id: string }) {
  const isPending = useIsPending(entity, id);
  if (!isPending) return null;
  return (
    <View accessible role="img" aria-label="Waiting to sync">
      <Icon name="cloud-upload-outline" size={16} color={tones.amber.text} />
    </View>
  );
}
