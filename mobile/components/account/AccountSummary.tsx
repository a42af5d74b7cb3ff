import {
  canManageAccount,
  canTransition,
  CONVERTED_STAGE,
  REOPENED_STAGE,
  type Account,
} from '@lotline/core';
import { useState } from 'react';
import { AddressLink } from '@/components/address/AddressLink';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HStack, VStack } from '@/components/ui/Layout';
import { RowPickerSheet } from '@/components/ui/RowPickerSheet';
import { IconLine, LabeledText } from '@/components/ui/TextLines';
import { ACCOUNT_TYPE_LABELS } from '@/constants/labels';
import { useCurrentMember, useMemberName, useRowActions } from '@/hooks/useRows';
import { useActiveMembers } from '@/hooks/useTeam';
import { showErrorToast } from '@/utils/toast';
import { AccountTitle } from './AccountTitle';

function OwnerLine({ account }: { account: Account }) {
  const { updateRow } = useRowActions('account');
  const currentMember = useCurrentMember();
  const members = useActiveMembers();
  const ownerName = useMemberName(account.ownerId);
  const [isPicking, setIsPicking] = useState(false);

  function changeOwner(ownerId: string | null) {
    if (ownerId && ownerId !== account.ownerId)
      updateRow(account, { ownerId }).catch(showErrorToast);
  }

  return (
    <HStack>
      <VStack isFlexible>
        <IconLine icon="person-outline" text={`Owner: ${ownerName}`} />
      </VStack>
      {canManageAccount(account, currentMember) && (
        <Button
          variant="text"
          label="Change"
          accessibilityLabel="Change owner"
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <RowPickerSheet
          title="Owner"
          rows={members}
          selectedId={account.ownerId}
          onSelect={changeOwner}
          onClose={() => setIsPicking(false)}
        />
      )}
    </HStack>
  );
}

function LeadActionButton({ lead }: { lead: Account }) {
  const { updateRow } = useRowActions('account');
  return canTransition(lead, CONVERTED_STAGE) ? (
    <Button
      variant="outline"
      icon="shield-checkmark-outline"
      label="Convert to customer"
      onPress={() => updateRow(lead, CONVERTED_STAGE)}
    />
  ) : (
    <Button
      variant="outline"
      icon="refresh-outline"
      label="Reopen lead"
      onPress={() => updateRow(lead, REOPENED_STAGE)}
    />
  );
}

export function AccountSummary({ account }: { account: Account }) {
  return (
    <Card>
      <AccountTitle account={account} variant="title" />
      <HStack>
        <Badge {...ACCOUNT_TYPE_LABELS[account.type]} />
        <VStack isFlexible>
          <IconLine icon="megaphone-outline" text={account.source} />
        </VStack>
      </HStack>
      <VStack gap="none">
        <AddressLink address={account.address} />
        <OwnerLine account={account} />
      </VStack>
      <LabeledText label="Notes" text={account.notes} />
      {account.type === 'lead' && <LeadActionButton lead={account} />}
    </Card>
  );
}
