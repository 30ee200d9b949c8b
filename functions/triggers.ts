import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
import {paths} from '../src/domain/paths';
import {syncAccess} from './accounts/access';
import {createServer, parseDocument} from './core/server';
import {followStop} from './dispatch/followStop';
import {serverStopSchema} from './dispatch/serverStop';
import {HOLDS_MEDIA} from './proof/evidence';
import {reviewCompletion} from './proof/review';

export const onStopChanged = onDocumentUpdated(
  {document: paths.stop('{stopId}'), retry: true},
  async ({data}) => {
    if (data) {
      await followStop(
        createServer(),
        parseDocument(serverStopSchema, data.before),
        parseDocument(serverStopSchema, data.after),
      );
    }
  },
);

export const onCompletionReceived = onDocumentCreated(
  {
    document: paths.own('{driverId}', 'completions', '{completionId}'),
    retry: true,
    ...HOLDS_MEDIA,
  },
  async ({data}) => {
    // A late event carries the completion as it arrived, which may not be what is stored now.
    const stored = await data?.ref.get();
    if (stored?.exists) {
      await reviewCompletion(createServer(), stored);
    }
  },
);

/** Every two minutes, so that access still ends within five when one run fails. */
export const followAccounts = onSchedule('every 2 minutes', () =>
  syncAccess(createServer()),
);
