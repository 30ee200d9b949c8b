import {z} from 'zod';
import {id, text} from './fields';
import {LIMITS} from './limits';
import {instant} from './time';

/** Of two versions, the one with the later `updatedAt` wins. */
export const noteSchema = z.object({
  id,
  stopId: id,
  /** Empty once deleted. */
  text: text(0, LIMITS.note),
  deleted: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});
export type Note = z.infer<typeof noteSchema>;
