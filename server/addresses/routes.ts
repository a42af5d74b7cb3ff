import { geocodeQuerySchema } from '@lotline/core';
import { Router } from 'express';
import { requireMember } from '../auth/authenticate';
import type { Database } from '../db/database';
import { parseInput } from '../http/errors';
import { searchAddresses } from './search';

export function createAddressRouter(database: Database): Router {
  return Router().get('/geocode', async (request, response) => {
    requireMember(response);
    response.json(await searchAddresses(database, parseInput(geocodeQuerySchema, request.query).q));
  });
}
