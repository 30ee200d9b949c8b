import type {CallableOptions} from 'firebase-functions/https';
import {z} from 'zod';
import {id} from '../../src/domain/fields';
import {callable, type Callable} from '../core/callable';
import {requireCaller} from '../core/caller';
import type {Desk} from '../core/desk';
import {parseInput} from '../core/refusal';
import {HOLDS_MEDIA} from '../proof/evidence';
import * as proofs from '../proof/fetchProof';
import * as messages from './messages';
import * as routes from './saveRoutes';
import * as stops from './stops';

const request = z.looseObject({requestId: id});

/** Each operation checks its own input, so it is handed whatever the caller sent. */
function forDispatch(
  operation: (desk: Desk, input: never) => Promise<unknown>,
  options: CallableOptions = {},
): Callable {
  return callable(options, async (server, {auth, data}) => {
    const {uid, orgId} = await requireCaller(server, auth, 'dispatch');
    const {requestId, ...input} = parseInput(request, data);
    return operation({...server, orgId, actor: uid, requestId}, input as never);
  });
}

export const saveRoute = forDispatch(routes.saveRoute);
export const cancelStop = forDispatch(stops.cancelStop);
export const reassignStop = forDispatch(stops.reassignStop);
export const reopenStop = forDispatch(stops.reopenStop);
export const sendMessage = forDispatch(messages.sendMessage);
export const markThreadRead = forDispatch(messages.markThreadRead);

/** Ten photos can outgrow a function's response, so the bytes come one file at a time. */
export const fetchProof = forDispatch(async (desk, input) => {
  const proof = await proofs.fetchProof(desk, input);
  return {...proof, files: proof.files.map(({data: _data, ...file}) => file)};
}, HOLDS_MEDIA);

export const fetchProofFile = forDispatch(async (desk, input) => {
  const {data, ...file} = await proofs.fetchProofFile(desk, input);
  return {...file, base64: data.toString('base64')};
}, HOLDS_MEDIA);
