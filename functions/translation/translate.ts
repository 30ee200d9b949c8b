import * as logger from 'firebase-functions/logger';
import {DAY, MINUTE, SECOND} from '../../src/domain/time';
import {
  TRANSLATION_DEADLINE,
  translationRequestSchema,
  type TranslationRefusal,
  type TranslationReply,
} from '../../src/domain/translation';
import {getOrganization} from '../accounts/organizations';
import {requireCaller} from '../core/caller';
import {countUse, type RateLimit} from '../core/rateLimit';
import {parseInput, Refusal} from '../core/refusal';
import type {Server} from '../core/server';
import {
  askEndpoint,
  endpointSchema,
  type Endpoint,
  type EndpointFault,
} from './endpoint';

type Reason = TranslationRefusal['reason'];

/** For each driver. The shorter comes first, so that a refused burst does not use up the day. */
const RATE_LIMITS: RateLimit[] = [
  {name: 'translationsPerMinute', max: 20, window: MINUTE},
  {name: 'translationsPerDay', max: 300, window: DAY},
];

/** Leaves time for the answer to reach the phone before it gives up. */
const PATIENCE = TRANSLATION_DEADLINE - SECOND;

const CODES: Record<Reason, Refusal['code']> = {
  switched_off: 'failed-precondition',
  busy: 'resource-exhausted',
  too_long: 'out-of-range',
  failed: 'unavailable',
};

const REASONS: Partial<Record<EndpointFault['fault'], Reason>> = {
  rate_limited: 'busy',
  over_long: 'too_long',
};

function refusal(reason: Reason): Refusal {
  return new Refusal(CODES[reason], 'Translation unavailable.', {reason});
}

export async function translateForDriver(
  server: Server,
  settings: Endpoint,
  {auth, data}: {auth?: {uid: string; token: unknown}; data: unknown},
): Promise<TranslationReply> {
  const {uid, orgId} = await requireCaller(server, auth, 'driver');
  const request = parseInput(translationRequestSchema, data);

  if (!(await getOrganization(server, orgId)).features.translation) {
    throw refusal('switched_off');
  }
  const endpoint = endpointSchema.safeParse(settings);
  if (!endpoint.success) {
    logger.warn(
      'Translation needs an https TRANSLATION_URL, a TRANSLATION_MODEL and a TRANSLATION_API_KEY',
    );
    throw refusal('switched_off');
  }
  for (const limit of RATE_LIMITS) {
    if (!(await countUse(server, limit, uid)).allowed) {
      throw refusal('busy');
    }
  }

  const outcome = await askEndpoint(
    endpoint.data,
    request,
    AbortSignal.timeout(PATIENCE),
  );
  if ('fault' in outcome) {
    logger.warn('The translation endpoint gave no usable answer', outcome);
    throw refusal(REASONS[outcome.fault] ?? 'failed');
  }
  return outcome;
}
