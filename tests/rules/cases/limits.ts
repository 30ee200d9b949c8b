import type {z} from 'zod';
import {completionSchema} from '../../../src/domain/completion';
import {LIMITS} from '../../../src/domain/limits';
import {pingBatchSchema} from '../../../src/domain/location';
import {mediaManifestSchema} from '../../../src/domain/media';
import {messageSchema} from '../../../src/domain/message';
import {noteSchema} from '../../../src/domain/note';
import {stopProgressSchema} from '../../../src/domain/stop';
import {
  allows,
  but,
  collectionOf,
  named,
  refuses,
  set,
  type Case,
  type Doc,
} from '../support/case';
import * as phone from '../support/phoneDocs';
import {stop} from '../support/serverDocs';

/** Makes a value of the given size. */
type Filler = (size: number) => unknown;
type Bounds = [min: number, max: number, fillers?: Record<string, Filler>];

/** Whole repeats only, since half an emoji is not text. */
function textOf(sample: string): Filler {
  return size =>
    sample.repeat(Math.floor(size / sample.length)).padEnd(size, 'a');
}

function listOf(entry: object): Record<string, Filler> {
  return {entries: size => Array(size).fill(entry)};
}

const LETTERS = {letters: textOf('a')};
const TYPED = {
  ...LETTERS,
  emoji: textOf('😀'),
  Arabic: textOf('مرحبا'),
  markup: textOf('<b a="&amp;">\\\n'),
};
const NUMBER = {number: (size: number) => size};

const COMPLETION: Record<string, Bounds> = {
  note: [1, LIMITS.note, TYPED],
  photos: [0, LIMITS.photos, listOf(phone.PHOTO)],
  'signature.bytes': [1, LIMITS.mediaBytes - 1, NUMBER],
  'record.organizationName': [1, LIMITS.name],
  'record.driverName': [1, LIMITS.name],
  'record.recipientName': [1, LIMITS.name],
  'record.orderRef': [1, LIMITS.serial],
  'record.address': [1, LIMITS.address],
  'record.statement': [1, LIMITS.note],
  'record.timeZone': [1, LIMITS.name],
  'record.items': [1, LIMITS.itemsPerStop, listOf(phone.RECORDED_ITEM)],
  'record.instruction': [
    0,
    LIMITS.checklistPoints,
    listOf({id: 'use', text: 'Safe use', given: true}),
  ],
  'record.signer.name': [LIMITS.signerNameMin, LIMITS.signerName, TYPED],
  'record.signer.relationship': [1, LIMITS.reason, TYPED],
  'record.signer.reason': [1, LIMITS.reason, TYPED],
};

const TABLE: [Doc, z.ZodObject, Record<string, Bounds>][] = [
  [phone.completion, completionSchema, COMPLETION],
  [phone.note, noteSchema, {text: [0, LIMITS.note, TYPED]}],
  [
    but(stop, phone.PROGRESS.failed),
    stopProgressSchema,
    {failNote: [1, LIMITS.note, TYPED]},
  ],
  [
    phone.translatedMessage,
    messageSchema,
    {
      text: [1, LIMITS.message, TYPED],
      originalText: [1, LIMITS.message, TYPED],
      translatedTo: [2, 12],
    },
  ],
  [
    phone.manifest,
    mediaManifestSchema,
    {
      bytes: [1, LIMITS.mediaBytes - 1, NUMBER],
      chunks: [1, LIMITS.chunksPerMedia, NUMBER],
    },
  ],
  [
    phone.pingBatch,
    pingBatchSchema,
    {pings: [1, LIMITS.pingsPerBatch, listOf(phone.PING)]},
  ],
];

/** A value at a limit or just past it, with the schema that the app checks it by. */
interface Edge extends Case {
  schema: z.ZodType;
  value: unknown;
}

function edgesOf(
  doc: Doc,
  whole: z.ZodObject,
  field: string,
  [min, max, fillers = LETTERS]: Bounds,
): Edge[] {
  const schema = field
    .split('.')
    .reduce((outer, name) => outer.shape[name], whole);
  return Object.entries(fillers).flatMap(([kind, fill], index) =>
    [...(index === 0 ? [min - 1, min] : []), max, max + 1]
      .filter(size => size >= 0)
      .map(size => {
        const value = fill(size);
        const verdict = size >= min && size <= max ? allows : refuses;
        const what = `${collectionOf(doc)} with ${field} of size ${size} (${kind})`;
        return {
          ...verdict(what, set(but(doc, {[field]: value})), phone.GROUNDS),
          schema,
          value,
        };
      }),
  );
}

export const edges = TABLE.flatMap(([doc, schema, fields]) =>
  Object.entries(fields).flatMap(([field, bounds]) =>
    edgesOf(doc, schema, field, bounds),
  ),
);

const largestCompletion = but(
  phone.completion,
  Object.fromEntries(
    Object.entries(COMPLETION).map(([field, [, max, fillers = LETTERS]]) => [
      field,
      Object.values(fillers)[0](max),
    ]),
  ),
);

const chunkOf = (size: number): Doc =>
  but(phone.chunk, {data: phone.bytes(size)});
const chunkAt = (index: number): Doc => named(phone.chunk, String(index));

export const limits: Case[] = [
  ...edges,
  allows('a completion with every field at its limit', set(largestCompletion), [
    stop,
  ]),
  allows(
    'a chunk with data of the largest size',
    set(chunkOf(LIMITS.chunkBytes)),
    [stop],
  ),
  refuses(
    'a chunk with data past the largest size',
    set(chunkOf(LIMITS.chunkBytes + 1)),
    [stop],
  ),
  refuses('a chunk with empty data', set(chunkOf(0)), [stop]),
  allows(
    'a chunk at every index',
    set(
      ...Array.from({length: LIMITS.chunksPerMedia}, (_, index) =>
        chunkAt(index),
      ),
    ),
    [stop],
  ),
  refuses('a chunk past the last index', set(chunkAt(LIMITS.chunksPerMedia)), [
    stop,
  ]),
];
