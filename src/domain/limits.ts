/**
 * Limits shared by the forms, the functions and `firestore.rules`.
 * Text is measured in UTF-16 code units, as `String.length` counts.
 */
export const LIMITS = {
  signerNameMin: 2,
  signerName: 80,
  /** A driver note, a completion note, or the text of "Cannot complete". */
  note: 1000,
  /** A typed relationship or reason. */
  reason: 200,
  serial: 80,
  message: 2000,
  name: 200,
  address: 300,
  phone: 40,
  instructions: 2000,
  quantity: 9999,
  itemsPerStop: 100,
  stopsPerRoute: 200,
  checklistPoints: 20,
  photos: 10,
  photoLongEdge: 1600,
  photoQuality: 80,
  /** A photo or signature is smaller than this. */
  mediaBytes: 3_000_000,
  chunkBytes: 512 * 1024,
  chunksPerMedia: 64,
  pingsPerBatch: 20,
} as const;
