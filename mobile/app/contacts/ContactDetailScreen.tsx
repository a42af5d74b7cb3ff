import { ContactButtons } from '@/components/contact/ContactButtons';
import { PhoneLine } from '@/components/contact/PhoneLine';
import {
  DeleteRecordButton,
  EditHistoryButton,
  MissingRecordScreen,
} from '@/components/sync/RecordActions';
import { RecordTitle } from '@/components/sync/RecordLink';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { HStack } from '@/components/ui/Layout';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SectionCard } from '@/components/ui/SectionCard';
import { IconLine, LabeledText } from '@/components/ui/TextLines';
import { useRow } from '@/hooks/useRows';
import type { ScreenProps } from '@/types/navigation';

export function ContactDetailScreen({ navigation, route }: ScreenProps<'ContactDetail'>) {
  const { id } = route.params;
  const contact = useRow('contact', id);
  const account = useRow('account', contact?.accountId);
  if (!contact) return <MissingRecordScreen entity="contact" />;
  return (
    <Screen
      title="Contact"
      subtitle={account?.name}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit contact"
            onPress={() => navigation.navigate('ContactForm', { id })}
          />
          <DeleteRecordButton
            entity="contact"
            id={id}
            consequence="The activity logged with them stays on the account."
          />
        </>
      }
    >
      <ScrollContent>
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
        <EditHistoryButton entity="contact" id={id} />
      </ScrollContent>
    </Screen>
  );
}
