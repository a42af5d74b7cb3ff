import type { Entity } from '@lotline/core';
import { Screen } from '@/components/ui/Screen';
import { ENTITY_LABELS } from '@/constants/labels';
import { SyncedEmptyState } from './SyncedEmptyState';

export function MissingRecordScreen({ entity }: { entity: Entity }) {
  return (
    <Screen title={ENTITY_LABELS[entity]}>
      <SyncedEmptyState
        icon="trash-outline"
        title={`This ${entity} was deleted.`}
        hint="Any changes of yours that it missed are under More → Needs attention."
      />
    </Screen>
  );
}
