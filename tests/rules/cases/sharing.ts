import {
  allows,
  but,
  collectionOf,
  openTo,
  refuses,
  set,
  type Case,
} from '../support/case';
import {
  consent,
  pingBatch,
  position,
  sharingPeriod,
} from '../support/phoneDocs';
import {EARLIER} from '../support/serverDocs';

const off = but(consent, {enabled: false, lastChangedAt: EARLIER});
const ended = but(sharingPeriod, {endedAt: EARLIER});
const cleared = but(position, {ping: null});

export const sharing: Case[] = [
  ...[pingBatch, position].flatMap(doc => {
    const name = collectionOf(doc);
    return [
      refuses(`${name} before any consent`, set(doc)),
      refuses(`${name} once consent is no longer enabled`, set(doc), [off]),
      allows(`${name} in the batch that gives consent`, set(consent, doc), [
        off,
      ]),
      refuses(`${name} in the batch that withdraws consent`, set(doc, off), [
        consent,
      ]),
    ];
  }),
  refuses('pings from another period than the consent names', set(pingBatch), [
    but(consent, {periodId: 'period-2'}),
  ]),
  allows(
    'sharing to be turned off, whatever the clock says',
    set(ended, off, cleared),
    [sharingPeriod, consent, position],
  ),
  refuses(
    'a late "on" for a period that has ended',
    set(sharingPeriod, consent),
    [ended, off],
  ),
  openTo(
    ['owner'],
    'a position left behind once consent is no longer enabled',
    {get: position.path},
    [off, position],
  ),
];
