import { ContactButtons } from '@/components/contact/ContactButtons';
import { PhoneLine } from '@/components/contact/PhoneLine';
import { MissingRecordScreen } from '@/components/record/MissingRecordScreen';
import { RecordScreen } from '@/components/record/RecordScreen';
import { RecordTitle } from '@/components/record/RecordTitle';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Layout';
import { SectionCard } from '@/components/ui/SectionCard';
import { IconLine, LabeledText } from '@/components/ui/TextLines';
import { useRow } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const { id } = route.params;
  const contact = useRow('contact', id);
  const account = useRow('account', contact?.accountId);
  if (!contact) return <MissingRecordScreen entity="contact" />;
  return (
    <RecordScreen
      entity="contact"
      id={id}
      title="Contact"
      subtitle={account?.name}
      deleteConsequence="The activity logged with them stays on the account."
    >
      <Card>
        <RecordTitle entity="contact" row={contact} />
        {contact.isPrimary && (
          <HStack>
            <Badge label="Primary contact" tone="accent" />
          </HStack>
        )}
        <IconLine icon="briefcase-outline" text={contact.role} />
        <HStack isWrapping>
          <ContactButtons contact={contact} />
        </HStack>
      </Card>
      <SectionCard title="Details">
        <PhoneLine contactId={id} label="Mobile" number={contact.mobile} />
        <PhoneLine contactId={id} label="Phone" number={contact.phone} />
        <LabeledText label="Email" text={contact.email} />
      </SectionCard>
    </RecordScreen>
  );
}
