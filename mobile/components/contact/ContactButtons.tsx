import { buildContactUrl, CONTACT_METHODS, getRowTitle, type Contact } from '@lotline/core';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ACTIVITY_KIND_LABELS } from '@/constants/labels';
import { useCanPlaceCalls, useStartContactAttempt } from '@/hooks/useContacts';

/** Call, Text and Email. A compact row omits the ones that the contact has no details for. */
export function ContactButtons({ contact, isCompact }: { contact: Contact; isCompact?: boolean }) {
  const canPlaceCalls = useCanPlaceCalls();
  const startContactAttempt = useStartContactAttempt();

  return CONTACT_METHODS.filter((method) => method !== 'call' || canPlaceCalls).map((method) => {
    const { label, icon, tone } = ACTIVITY_KIND_LABELS[method];
    const url = buildContactUrl(contact, method);
    const onPress = url ? () => startContactAttempt(contact.id, method, url) : undefined;
    if (!isCompact)
      return <Button key={method} variant="outline" icon={icon} label={label} onPress={onPress} />;
    return (
      onPress && (
        <IconButton
          key={method}
          icon={icon}
          tone={tone}
          isRound
          label={`${label} ${getRowTitle(contact)}`}
          onPress={onPress}
        />
      )
    );
  });
}
