import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {z} from 'zod';
import {id, ownership, sha256Hex} from './fields';
import {LIMITS} from './limits';
import {instant} from './time';

/** A signature is a PNG, and a photo a JPEG. */
export const mediaKind = z.enum(['signature', 'photo']);
export type MediaKind = z.infer<typeof mediaKind>;

export const photoOrigin = z.enum(['camera', 'gallery']);
export type PhotoOrigin = z.infer<typeof photoOrigin>;

/** Names one file and pins its content. */
export const mediaRefSchema = z.object({
  id,
  bytes: z.int().positive().lt(LIMITS.mediaBytes),
  sha256: sha256Hex,
});
export type MediaRef = z.infer<typeof mediaRefSchema>;

/** One part of a file. The parts are named `0`, `1`, … */
export const chunkSchema = z.object({
  data: z.custom<Uint8Array>(ArrayBuffer.isView),
});

/** A file is whole once it has this many `chunks`, which may arrive in any order. */
export const mediaManifestSchema = mediaRefSchema.extend({
  ...ownership,
  stopId: id,
  kind: mediaKind,
  chunks: z.int().min(1).max(LIMITS.chunksPerMedia),
  receivedAt: instant,
});
export type MediaManifest = z.infer<typeof mediaManifestSchema>;

export function hashBytes(data: Uint8Array): string {
  return bytesToHex(sha256(data));
}
