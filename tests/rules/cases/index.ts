import type {Case} from '../support/case';
import {access} from './access';
import {batches} from './batches';
import {fields} from './fields';
import {limits} from './limits';
import {messages} from './messages';
import {privileges} from './privileges';
import {progress} from './progress';
import {reads} from './reads';
import {sharing} from './sharing';
import {stopWork} from './stopWork';

/** The cases are data, so that the test suite and the mutation run share them. */
export const CASES: Record<string, Case[]> = {
  'who may do what': access,
  'paid features, counters, roles and codes': privileges,
  'queries and missing documents': reads,
  'fields of a new document': fields,
  'limits of size': limits,
  'progress on stops and routes': progress,
  'proof and notes': stopWork,
  'messages and read markers': messages,
  'location sharing': sharing,
  'batches of actions': batches,
};
