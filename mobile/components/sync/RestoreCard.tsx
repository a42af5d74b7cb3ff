import { ExpandableList } from '@/components/ui/ExpandableList';
import { HStack } from '@/components/ui/Layout';
import { SectionHeading } from '@/components/ui/SectionCard';
import { ENTITY_LABELS } from '@/constants/labels';
import { useServices } from '@/context/AppContext';
import { NOTICE_TITLES } from '@/hooks/useNotices';
import type { NoticeOfKind } from '@/services/sync/storage/notices';
import { formatCount } from '@/utils/format';
import { CopyValuesButton, DiscardButton, NoticeCard } from './NoticeCard';
import { ValueList } from './ValueList';

export function RestoreCard({ notices }: { notices: NoticeOfKind<'restored'>[] }) {
  const { engine } = useServices();
  return (
    <NoticeCard
      title={NOTICE_TITLES.restored}
      subtitle={formatCount(notices.length, 'record')}
      explanation="These records are missing or different there. This is how your phone last had them, so you can enter them again."
      tone="amber"
    >
      <ExpandableList
        items={notices}
        itemName="records"
        renderItem={({ entity, values }) => (
          <>
            <SectionHeading title={ENTITY_LABELS[entity]} />
            <ValueList values={values} />
          </>
        )}
      />
      <HStack isWrapping>
        <CopyValuesButton records={notices.map(({ values }) => values)} />
        <DiscardButton onDiscard={() => engine.dismissNotices(notices.map(({ id }) => id))} />
      </HStack>
    </NoticeCard>
  );
}
