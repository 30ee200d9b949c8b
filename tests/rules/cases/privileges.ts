import {serverPaths} from '../../../functions/core/serverPaths';
import {but, named, openTo, set, update, type Case} from '../support/case';
import {CAST, DRIVER, OTHER_ORG} from '../support/cast';
import {
  dispatcher,
  driver,
  NOON,
  organization,
  review,
  secrets,
  thread,
} from '../support/serverDocs';

const ATTEMPTS = {
  'switching on a paid feature': update(organization, {
    'features.translation': true,
  }),
  'giving one driver a paid feature': update(driver, {
    features: {translation: true},
  }),
  'resetting a usage counter': set({
    path: serverPaths.counter(DRIVER),
    fields: {count: 0},
  }),
  'choosing a sign-in code': set({
    path: serverPaths.signInCode(DRIVER),
    fields: {hash: 'known', guessesLeft: 5},
  }),
  'giving a driver a role': update(driver, {role: 'dispatch'}),
  'making a driver a dispatcher': set(named(dispatcher, DRIVER)),
  'making a self-registered user a driver': set(
    named(driver, CAST.selfRegistered.token.sub),
  ),
  'enabling a driver': update(driver, {active: true}),
  'enabling a dispatcher': update(dispatcher, {active: true}),
  'moving a driver to another organization': set(
    but(driver, {orgId: OTHER_ORG}),
  ),
  'clearing the flags of a review': update(review, {flags: []}),
  "raising dispatch's read marker": update(thread, {dispatchReadAt: NOON}),
};

export const privileges: Case[] = Object.entries(ATTEMPTS).map(
  ([what, request]) =>
    openTo([], what, request, [organization, review, thread, ...secrets]),
);
