import type { Author, InviteRequest } from '@lotline/core';
import { and, eq } from 'drizzle-orm';
import { generateCode, storeCode } from '../auth/codes';
import { consumeQuota } from '../auth/rateLimits';
import type { AuthDependencies } from '../auth/routes';
import { getOnlyRow } from '../db/database';
import { companies } from '../db/schema/companies';
import { members } from '../db/schema/records';
import { HttpError } from '../http/errors';
import { buildInviteMail } from '../mail/templates';

export async function inviteMember(
  { database, mailer, rateLimiters }: AuthDependencies,
  { id, companyId }: Author,
  { email, role }: InviteRequest,
): Promise<void> {
  const isInCompany = eq(members.companyId, companyId);
  if (
    await database.$count(
      members,
      and(isInCompany, eq(members.email, email), eq(members.active, true)),
    )
  ) {
    throw new HttpError(409, 'already_member', 'That person is already on your team');
  }
  const quotaKey = `invite:${email}`;
  await consumeQuota(rateLimiters.mailsByEmail, quotaKey);

  const sender = getOnlyRow(
    await database
      .select({
        loginId: members.authUserId,
        displayName: members.displayName,
        email: members.email,
        companyName: companies.name,
      })
      .from(members)
      .innerJoin(companies, eq(companies.id, members.companyId))
      .where(and(isInCompany, eq(members.id, id))),
  );
  const code = generateCode();
  try {
    await mailer.sendMail(buildInviteMail(email, code, sender));
  } catch (cause) {
    await rateLimiters.mailsByEmail.reward(quotaKey);
    throw new HttpError(
      503,
      'mail_failed',
      'The invite was not sent. Check the address, or try again later.',
      { cause },
    );
  }
  // Stored after sending, so that a failed resend leaves the earlier code valid.
  await storeCode(database, code, {
    email,
    purpose: 'invite',
    companyId,
    role,
    inviterLoginId: sender.loginId,
  });
}
