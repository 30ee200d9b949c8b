import {z} from 'zod';
import {id} from '../../src/domain/fields';
import {NO_PROGRESS, stopSchema} from '../../src/domain/stop';

/** A stop, with the fields that only the server uses. */
export const serverStopSchema = stopSchema.extend({
  /** Where the last save put it, if dispatch has moved it since. Saving that plan again leaves it be. */
  movedFromRouteId: id.nullable().default(null),
  /** The completions that closed it before it was reopened. */
  earlierCompletionIds: z.array(id).default([]),
});
export type ServerStop = z.infer<typeof serverStopSchema>;

/** Back to pending. The new epoch voids whatever progress phones still have queued. */
export function restarted(stop: ServerStop): ServerStop {
  const {completionId, earlierCompletionIds, epoch} = stop;
  return {
    ...stop,
    ...NO_PROGRESS,
    epoch: epoch + 1,
    earlierCompletionIds: earlierCompletionIds.concat(completionId ?? []),
  };
}
