import { buildCallUrl } from '@lotline/core';
import { IconButton } from '@/components/ui/IconButton';
import { HStack, VStack } from '@/components/ui/Layout';
import { LabeledText } from '@/components/ui/TextLines';
import { useCanPlaceCalls, useStartContactAttempt } from '@/hooks/useContacts';

interface PhoneLineProps {
  contactId: string;
  label: string;
  number: string | null | undefined;
}

/** One of a contact's numbers, with a button that calls that number. */
export function PhoneLine({ contactId, label, number }: PhoneLineProps) {
  const canPlaceCalls = useCanPlaceCalls();
  const startContactAttempt = useStartContactAttempt();
  if (!number) return null;
  const url = buildCallUrl(number);
  return (
    <HStack>
      <VStack isFlexible>
        <LabeledText label={label} text={number} />
      </VStack>
      {canPlaceCalls && url && (
        <IconButton
          icon="call-outline"
          tone="green"
          isRound
          label={`Call ${number}`}
          onPress={() => startContactAttempt(contactId, 'call', url)}
        />
      )}
    </HStack>
  );
}
