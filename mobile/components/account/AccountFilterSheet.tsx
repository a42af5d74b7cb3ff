import { ACCOUNT_STATUSES, STATUSES_BY_ACCOUNT_TYPE } from '@lotline/core';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { ACCOUNT_STATUS_LABELS } from '@/constants/labels';
import type { AccountFilter } from '@/hooks/useAccounts';

interface AccountFilterSheetProps {
  filter: AccountFilter;
  onChange: (filter: AccountFilter) => void;
  onClose: () => void;
}

export function AccountFilterSheet({ filter, onChange, onClose }: AccountFilterSheetProps) {
  const statuses = filter.type ? STATUSES_BY_ACCOUNT_TYPE[filter.type] : ACCOUNT_STATUSES;

  function selectStatus(status: AccountFilter['status']) {
    onChange({ ...filter, status });
    onClose();
  }

  return (
    <Sheet title="Filter by status" onClose={onClose}>
      <ChipGroup label="Status">
        <Chip
          label="Any status"
          isSelected={!filter.status}
          onPress={() => selectStatus(undefined)}
        />
        {statuses.map((status) => (
          <Chip
            key={status}
            {...ACCOUNT_STATUS_LABELS[status]}
            isSelected={status === filter.status}
            onPress={() => selectStatus(status)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
