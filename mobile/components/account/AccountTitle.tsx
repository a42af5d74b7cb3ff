import type { Account } from '@lotline/core';
import { RecordTitle } from '@/components/record/RecordTitle';
import { Badge } from '@/components/ui/Badge';
import { HStack, VStack } from '@/components/ui/Layout';
import { ACCOUNT_STATUS_LABELS } from '@/constants/labels';

interface AccountTitleProps {
  account: Account;
  variant: 'title' | 'heading';
  numberOfLines?: number;
}

export function AccountTitle({ account, ...textProps }: AccountTitleProps) {
  return (
    <HStack isTopAligned>
      <VStack isFlexible>
        <RecordTitle entity="account" row={account} {...textProps} />
      </VStack>
      <Badge {...ACCOUNT_STATUS_LABELS[account.status]} isStatus />
    </HStack>
  );
}
