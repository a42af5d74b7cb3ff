import {
  findLiveRow,
  type Author,
  type Entity,
  type Payload,
  type Row,
  type RowHeader,
  type WritableEntity,
} from '@lotline/core';
import { useServices } from '@/context/AppContext';
import { useSyncState } from './useSyncState';

export function useRow<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): Row<E> | undefined {
  return useSyncState(({ replica }) => findLiveRow(replica, entity, id));
}

export function useRows<E extends Entity>(entity: E): readonly Row<E>[] {
  return useSyncState(({ replica }) => replica.listRows(entity));
}

/** For a long list, of which a screen decodes only the rows that it shows. */
export function useLazyRows<E extends Entity>(entity: E, parentId?: string) {
  return useSyncState(({ replica }) => replica.listLazyRows(entity, parentId));
}

export function useChildRows<E extends Entity>(
  entity: E,
  parentId: string | null | undefined,
): readonly Row<E>[] {
  return useSyncState(({ replica }) => replica.listChildren(entity, parentId ?? ''));
}

export function useIsPending(entity: Entity, id: string): boolean {
  return useSyncState(({ replica }) => replica.isPending(entity, id));
}

export function useCurrentMember(): Author {
  const { engine } = useServices();
  return useSyncState(() => engine.getAuthor());
}

export function useMemberName(memberId: string | undefined): string {
  return useRow('member', memberId)?.displayName ?? 'A teammate';
}

/** For edits made outside a form. Each resolves when the change is saved on the device. */
export function useRowActions<E extends WritableEntity>(entity: E) {
  const { engine } = useServices();
  return {
    updateRow: (row: RowHeader, payload: Payload<E>) =>
      engine.saveChange({
        op: 'update',
        entity,
        entityId: row.id,
        payload,
        baseSyncedAt: row.syncedAt,
      }),
    deleteRow: (entityId: string) =>
      engine.saveChange({ op: 'delete', entity, entityId, payload: {} }),
  };
}
