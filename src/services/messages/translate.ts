import {
  TRANSLATION_DEADLINE,
  translationRefusalSchema,
  translationReplySchema,
  type TranslationRequest,
} from '../../domain/translation';
import {withDeadline} from '../../lib/deadline';
import {refusalOf} from '../firebase/errors';
import type {Core} from '../workspace/types';
import type {TranslationOutcome} from './types';

/** Never queued: text leaves the phone for translation at the tap, or not at all. */
export async function translate(
  {ports, online}: Core,
  request: TranslationRequest,
): Promise<TranslationOutcome> {
  if (!online.get()) {
    return {problem: 'offline'};
  }
  try {
    const call = ports.backend.call('translateMessage', request);
    return translationReplySchema.parse(
      await withDeadline(ports.clock, TRANSLATION_DEADLINE, call),
    );
  } catch (error) {
    return {
      problem: refusalOf(error, translationRefusalSchema)?.reason ?? 'failed',
    };
  }
}
