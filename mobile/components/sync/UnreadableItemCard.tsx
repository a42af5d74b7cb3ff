import { Button } from '@/components/ui/Button';
import { HStack } from '@/components/ui/Layout';
import { LabeledText } from '@/components/ui/TextLines';
import { useServices } from '@/context/AppContext';
import { useCopyText } from '@/hooks/useNotices';
import type { UnreadableItem } from '@/services/sync/storage/durableList';
import { DiscardButton, NoticeCard } from './NoticeCard';

export function UnreadableItemCard({ item }: { item: UnreadableItem }) {
  const { engine } = useServices();
  const copyText = useCopyText();
  return (
    <NoticeCard
      title="A saved change couldn’t be read"
      explanation="It was damaged in this phone’s storage and can’t be sent. Your other changes are not affected."
      tone="red"
    >
      <LabeledText label="What is left of it" text={item.text} />
      <HStack isWrapping>
        <Button
          variant="outline"
          icon="copy-outline"
          label="Copy"
          onPress={() => copyText(item.text)}
        />
        <DiscardButton onDiscard={() => engine.discardUnreadableItem(item.id)} />
      </HStack>
    </NoticeCard>
  );
}
