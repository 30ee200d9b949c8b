import {initializeApp} from 'firebase-admin/app';
import {HOST, PROJECT_ID, stackPorts} from '../../../dev/stack/addresses';
import {createServer, grantDispatch} from '../../../functions/operations';
import {paths} from '../../../src/domain/paths';
import {toStored} from '../../../src/domain/time';
import {createOffice, unique} from '../../support/office';

/** An office in a project of its own: no trigger fires there, and no other test's accounts are in reach. */
export function createQuietOffice() {
  const projectId = unique('demo');
  return createOffice({}, createServer(initializeApp({projectId}, projectId)));
}

async function post(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Resolves to the callable protocol's `{result}` or `{error}`. */
export function call(name, data, token?) {
  const url = `http://${HOST}:${stackPorts.functions}/${PROJECT_ID}/us-central1/${name}`;
  return post(url, {data}, token && {Authorization: `Bearer ${token}`});
}

/** Calls Firebase Auth as a client does. */
export function callAuth(method, body) {
  const url = `http://${HOST}:${stackPorts.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=local`;
  return post(url, {...body, returnSecureToken: true});
}

export async function tokenOf({desk}, {id}) {
  const token = await desk.auth.createCustomToken(id);
  return (await callAuth('signInWithCustomToken', {token})).idToken;
}

export function addDispatcher({desk}) {
  return grantDispatch(desk, {email: `${unique('dispatch')}@example.com`});
}

export async function auditLog({desk}, operation) {
  const {docs} = await desk.db
    .collection(paths.auditLog(desk.orgId))
    .orderBy('at')
    .get();
  return docs
    .map(entry => entry.data())
    .filter(entry => entry.operation === operation);
}

/** Writes a stop's progress, as its driver's phone would. */
export function advance({desk}, stop, status, fields = {}) {
  return desk.db.doc(paths.stop(stop.id)).update(toStored({status, ...fields}));
}
