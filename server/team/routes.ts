import {
  activateRequestSchema,
  companyRequestSchema,
  encodeRow,
  encodeTimestamps,
  inviteRequestSchema,
  memberUpdateSchema,
} from '@lotline/core';
import { Router } from 'express';
import { requireMember } from '../auth/authenticate';
import { limitFailures } from '../auth/rateLimits';
import { encodeSession, type AuthDependencies } from '../auth/routes';
import { parseInput, parsePathId } from '../http/errors';
import { writeAsMember } from '../sync/companyClock';
import { activateLogin } from './activate';
import { createCompany } from './createCompany';
import { inviteMember } from './invite';
import { assertManager, updateMember } from './updateMember';

/** The one team route that needs no session. */
export function createActivationRouter({ database, rateLimiters }: AuthDependencies): Router {
  return Router().post('/auth/activate', async (request, response) => {
    const input = parseInput(activateRequestSchema, request.body);
    const session = await limitFailures(rateLimiters.codeFailuresByEmail, input.email, () =>
      activateLogin(database, input),
    );
    response.json(encodeSession(session));
  });
}

export function createTeamRouter(dependencies: AuthDependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.post('/companies', async (request, response) => {
    const { name } = parseInput(companyRequestSchema, request.body);
    const { company, member } = await createCompany(
      database,
      response.locals.session.loginId,
      name,
    );
    response
      .status(201)
      .json({ company: encodeTimestamps(company), member: encodeRow('member', member) });
  });

  router.post('/members/invite', async (request, response) => {
    const caller = requireMember(response);
    assertManager(caller);
    await inviteMember(dependencies, caller, parseInput(inviteRequestSchema, request.body));
    response.sendStatus(204);
  });

  router.patch('/members/:id', async (request, response) => {
    const caller = requireMember(response);
    const memberId = parsePathId(request.params.id);
    const update = parseInput(memberUpdateSchema, request.body);
    const member = await writeAsMember(database, caller, (write) =>
      updateMember(write, memberId, update),
    );
    response.json(encodeRow('member', member));
  });

  return router;
}
