import { fileURLToPath } from 'node:url';
import { encodeChange, type Member } from '@lotline/core';
import { hash } from '@node-rs/argon2';
import { importAddressFile } from '../../server/addresses/import/importFile';
import { searchAddresses } from '../../server/addresses/search';
import { findLogin } from '../../server/auth/logins';
import {
  connectDatabase,
  getOnlyRow,
  runTransaction,
  type Database,
} from '../../server/db/database';
import { logins } from '../../server/db/schema/auth';
import { applyBatch } from '../../server/sync/applyBatch';
import { writeAsMember } from '../../server/sync/companyClock';
import { createCompany } from '../../server/team/createCompany';
import { joinCompany } from '../../server/team/membership';
import { buildAccountChanges, getCyclicItem } from './buildAccountChanges';
import { DEMO_ACCOUNTS, DEMO_COMPANY_NAME, DEMO_PASSWORD, DEMO_USERS } from './content';

export async function importDemoAddresses(database: Database): Promise<void> {
  await importAddressFile(database, fileURLToPath(new URL('addresses.csv', import.meta.url)), {
    country: 'US',
  });
}

async function createDemoMembers(database: Database): Promise<Member[]> {
  const passwordHash = await hash(DEMO_PASSWORD);
  const members: Member[] = [];
  for (const { role, ...user } of DEMO_USERS) {
    const login = getOnlyRow(
      await database
        .insert(logins)
        .values({ ...user, passwordHash })
        .returning(),
    );
    const companyId = members[0]?.companyId;
    members.push(
      companyId
        ? await runTransaction(database, (transaction) =>
            joinCompany(transaction, login, companyId, role),
          )
        : (await createCompany(database, login.id, DEMO_COMPANY_NAME)).member,
    );
  }
  return members;
}

async function createDemoCompany(database: Database): Promise<void> {
  await importDemoAddresses(database);
  const streetNames = ['Maple St', 'Orchard', 'Quarry', 'Maplewood', 'Cedar', 'Harbor'];
  const addresses = (
    await Promise.all(streetNames.map((name) => searchAddresses(database, name)))
  ).flat();
  const members = await createDemoMembers(database);
  for (const index of DEMO_ACCOUNTS.keys()) {
    const changes = buildAccountChanges(
      index,
      getCyclicItem(addresses, index * 7),
      getCyclicItem(members, index * 2).id,
    );
    await writeAsMember(database, getCyclicItem(members, index), (write) =>
      applyBatch(write, changes.map(encodeChange)),
    );
  }
}

/** Does nothing if the demo company exists. The database must be migrated. */
export async function loadDemoCompany(databaseUrl: string): Promise<void> {
  const database = connectDatabase(databaseUrl);
  try {
    if (!(await findLogin(database, DEMO_USERS[0].email))) await createDemoCompany(database);
  } finally {
    await database.$client.end();
  }
}
