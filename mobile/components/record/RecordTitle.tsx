import { getRowTitle, type AnyRow, type Entity } from '@lotline/core';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Layout';
import { PendingMark } from './PendingMark';

export interface RecordTitleProps {
  entity: Entity;
  row: AnyRow;
  variant?: 'title' | 'heading' | 'label';
  numberOfLines?: number;
}

/** A row's name, with a mark while it has unsent changes. */
export function RecordTitle({ entity, row, variant = 'title', numberOfLines }: RecordTitleProps) {
  return (
    <HStack>
      <AppText variant={variant} numberOfLines={numberOfLines}>
        {getRowTitle(row)}
      </AppText>
      <PendingMark entity={entity} id={row.id} />
    </HStack>
  );
}
