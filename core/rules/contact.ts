import type { RowReader } from '../entities';
import type { AnyRow, Contact, FieldValues } from '../schemas/rows';
import type { EntityRules } from './types';

/** Lists the primary contacts of `contact`'s account, other than `contact` itself. */
export function listOtherPrimaryContacts<R extends AnyRow>(
  reader: RowReader<R>,
  contact: FieldValues,
): R[] {
  return reader
    .listChildren('contact', String(contact.accountId))
    .filter((other) => other.isPrimary && other.id !== contact.id);
}

export const contactRules: EntityRules<Contact> = {
  operations: ['create', 'update', 'delete'],
  requiredFields: ['accountId', 'firstName'],
  immutableFields: ['accountId'],

  findRowViolation({ phone, mobile, email }) {
    return phone || mobile || email
      ? undefined
      : { field: 'mobile', message: 'Add a phone or email' };
  },

  completeCreate: (payload) => ({ isPrimary: false, ...payload }),
};
