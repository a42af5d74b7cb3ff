import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { findActiveMember } from '../auth/logins';
import { getOnlyRow, runTransaction, type Database } from '../db/database';
import { logins } from '../db/schema/auth';
import { companies, companyClocks } from '../db/schema/companies';
import { HttpError } from '../http/errors';
import { joinCompany } from './membership';

export function createCompany(database: Database, loginId: string, name: string) {
  return runTransaction(database, async (transaction) => {
    // The lock serializes concurrent requests from one login.
    const login = getOnlyRow(
      await transaction.select().from(logins).where(eq(logins.id, loginId)).for('update'),
    );
    if (await findActiveMember(transaction, loginId)) {
      throw new HttpError(409, 'already_member', 'You already belong to a company');
    }
    const company = { id: randomUUID(), name, createdAt: Date.now() };
    await transaction.insert(companies).values(company);
    await transaction.insert(companyClocks).values({ companyId: company.id });
    return { company, member: await joinCompany(transaction, login, company.id, 'manager') };
  });
}
