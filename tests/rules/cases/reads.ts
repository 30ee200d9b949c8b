import {paths} from '../../../src/domain/paths';
import {
  allows,
  collectionOf,
  openTo,
  type Case,
  type Listing,
} from '../support/case';
import {DRIVER, IN_ORG, OF_DRIVER} from '../support/cast';
import * as phone from '../support/phoneDocs';
import {reassignedStop, route, stop, TODAY} from '../support/serverDocs';

export function dayOf(collection: string): Listing {
  return {
    collection,
    where: [IN_ORG, OF_DRIVER],
    anyOf: [
      ['date', '>=', TODAY],
      ['open', '==', true],
    ],
  };
}

export const reads: Case[] = [
  openTo(
    ['owner', 'dispatch', 'disabledOwner', 'movedOwner'],
    "a query for the driver's own document",
    {list: {collection: paths.drivers, where: [['__name__', '==', DRIVER]]}},
    [],
  ),
  ...[paths.routes, paths.stops].flatMap(collection => [
    openTo(
      ['owner', 'dispatch'],
      `a driver's day of ${collection}`,
      {list: dayOf(collection)},
      [route, stop],
    ),
    openTo(
      ['dispatch'],
      `a list of the organization's ${collection}`,
      {list: {collection, where: [IN_ORG]}},
      [route, stop],
    ),
    openTo(
      [],
      `a list of ${collection} that names no organization`,
      {list: {collection, where: [OF_DRIVER]}},
      [route, stop],
    ),
  ]),
  openTo(
    [],
    "a list of every organization's messages",
    {list: {collection: 'messages', group: true}},
    [phone.message],
  ),
  openTo(
    ['anotherDriver', 'dispatch'],
    'a stop reassigned to another driver',
    {get: stop.path},
    [reassignedStop],
  ),
  ...(
    ['notes', 'completions', 'threads', 'messages', 'readMarkers'] as const
  ).map(name =>
    allows(`a driver to list their own ${name} with no filter`, {
      list: {collection: paths.allOwn(DRIVER, name)},
    }),
  ),
  ...[
    phone.receipt,
    phone.note,
    phone.completion,
    phone.manifest,
    phone.chunk,
    phone.message,
    phone.readMarker,
    phone.consent,
    phone.pingBatch,
  ].map(doc =>
    allows(
      `a driver to ask for one of their ${collectionOf(doc)} that has not arrived`,
      {get: doc.path},
    ),
  ),
];
