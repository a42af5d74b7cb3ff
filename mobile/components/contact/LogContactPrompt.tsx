import { getRowTitle } from '@lotline/core';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnloggedContactAttempt } from '@/hooks/useContacts';
import { useRow } from '@/hooks/useRows';

const PAST_TENSE_LABELS = { call: 'Called', text: 'Texted', email: 'Emailed' };

export function LogContactPrompt() {
  const navigation = useAppNavigation();
  const { attempt, clearAttempt } = useUnloggedContactAttempt();
  const contact = useRow('contact', attempt?.contactId);
  if (!attempt || !contact) return null;

  const { method, startedAt } = attempt;
  const contactName = getRowTitle(contact);
  const openActivityForm = () => {
    clearAttempt();
    const body = `${PAST_TENSE_LABELS[method]} ${contactName}. `;
    navigation.navigate('ActivityForm', {
      defaults: {
        accountId: contact.accountId,
        contactId: contact.id,
        kind: method,
        occurredAt: startedAt,
        body,
      },
    });
  };
  return (
    <ConfirmSheet
      title={`Log this ${method}?`}
      message={`Add your ${method} to ${contactName} to the account’s timeline.`}
      confirmButton={{ variant: 'primary', label: `Log ${method}`, onPress: openActivityForm }}
      cancelLabel="Not now"
      onClose={clearAttempt}
    />
  );
}
