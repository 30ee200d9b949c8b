import {paths} from '../../../src/domain/paths';
import {
  allows,
  but,
  collectionOf,
  named,
  refuses,
  set,
  type Case,
  type Fields,
} from '../support/case';
import {COLLEAGUE, DRIVER} from '../support/cast';
import {chunk, completion, manifest, note} from '../support/phoneDocs';
import {EARLIER, LATER, reassignedStop, stop} from '../support/serverDocs';

const neverHeld = but(stop, {driverId: COLLEAGUE, holders: [COLLEAGUE]});

function noteEdit(verdict: typeof allows, what: string, changes: Fields): Case {
  return verdict(what, set(but(note, {updatedAt: LATER, ...changes})), [
    stop,
    named(stop, 'stop-2'),
    note,
  ]);
}

export const stopWork: Case[] = [
  ...[completion, manifest, chunk, note].flatMap(doc => {
    const name = collectionOf(doc);
    return [
      allows(`${name} for a stop that was since reassigned`, set(doc), [
        reassignedStop,
      ]),
      allows(`${name} for a stop that was since cancelled`, set(doc), [
        but(stop, {status: 'cancelled'}),
      ]),
      refuses(`${name} for a stop that the driver never held`, set(doc), [
        neverHeld,
      ]),
      refuses(`${name} for a stop that does not exist`, set(doc)),
      refuses(
        `${name} whose stopId is a path`,
        set(but(doc, {stopId: '../stops/stop-1'})),
        [stop],
      ),
    ];
  }),
  refuses(
    'chunks under a malformed media id',
    set({...chunk, path: `${paths.chunks(DRIVER, 'two words')}/0`}),
    [stop],
  ),
  noteEdit(allows, 'a later version of a note', {text: 'Back door'}),
  noteEdit(allows, 'a note to be marked deleted', {text: '', deleted: true}),
  noteEdit(refuses, 'a version of a note with an earlier updatedAt', {
    updatedAt: EARLIER,
  }),
  noteEdit(refuses, "an edit that changes a note's stop", {stopId: 'stop-2'}),
  noteEdit(refuses, "an edit that changes a note's createdAt", {
    createdAt: EARLIER,
  }),
  noteEdit(refuses, 'an edit that leaves a note malformed', {text: null}),
];
