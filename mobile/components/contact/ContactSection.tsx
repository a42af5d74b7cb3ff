import { RecordLink } from '@/components/record/RecordLink';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChildRows } from '@/hooks/useRows';
import { joinDetails } from '@/utils/format';
import { ContactButtons } from './ContactButtons';

export function ContactSection({ accountId }: { accountId: string }) {
  const navigation = useAppNavigation();
  const contacts = useChildRows('contact', accountId);
  const addContact = () =>
    navigation.navigate('ContactForm', {
      defaults: { accountId, isPrimary: contacts.length === 0 },
    });
  return (
    <SectionCard
      title="Contacts"
      count={contacts.length}
      emptyHint="Add the people you deal with here."
      addButton={{ label: 'Add contact', onPress: addContact }}
    >
      <ExpandableList
        items={contacts}
        itemName="contacts"
        renderItem={(contact) => (
          <RecordLink
            entity="contact"
            row={contact}
            subtitle={joinDetails(
              contact.isPrimary && 'Primary',
              contact.role ?? contact.mobile ?? contact.phone ?? contact.email,
            )}
            onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
          >
            <ContactButtons contact={contact} isCompact />
          </RecordLink>
        )}
      />
    </SectionCard>
  );
}
