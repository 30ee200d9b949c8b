import {collectionOf, nameOf, type Case} from '../support/case';
import type {Who} from '../support/cast';
import type {Mutant} from './mutate';

/** One person's try at one case. */
export interface Trial {
  attempt: Case;
  who: Who;
  expected: boolean;
  /** In the form of a mutant's `reach`. */
  requests: string[];
}

function requestsOf({request, given}: Case): string[] {
  if ('get' in request) {
    return [`${collectionOf({path: request.get})} get`];
  }
  if ('list' in request) {
    return [`${nameOf(request.list.collection)} list`];
  }
  return request.commit.map(change => {
    const asSet = given.some(doc => doc.path === change.path)
      ? 'update'
      : 'create';
    return `${collectionOf(change)} ${change.mode === 'set' ? asSet : change.mode}`;
  });
}

export function trialsOf(attempt: Case): Trial[] {
  const requests = requestsOf(attempt);
  return Object.entries(attempt.allowed).map(([who, expected]) => ({
    attempt,
    who: who as Who,
    expected,
    requests,
  }));
}

/** The trials that can notice the mutant. Those whose title shares most words with it come first. */
export function trialsFor(mutant: Mutant, trials: Trial[]): Trial[] {
  const words = new Set(mutant.removed.match(/\w+/g));
  const shared = ({attempt}: Trial): number =>
    attempt.title.split(/\W+/).filter(word => words.has(word)).length;
  return trials
    .filter(
      trial =>
        trial.expected !== mutant.allowsMore &&
        trial.requests.some(request => mutant.reach.has(request)),
    )
    .sort((a, b) => shared(b) - shared(a));
}
