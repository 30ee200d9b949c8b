import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {HOST, PROJECT_ID, stackPorts} from '../../../dev/stack/addresses';
import {ROOT} from '../../../dev/stack/lifetime';
import {eventually} from '../../support/eventually';
import {createOffice} from '../../support/office';
import {storeProof} from './proofFixture';
import {addDispatcher} from './support';

const signedIn = token => `
  import * as appSdk from 'firebase/app';
  import * as authSdk from 'firebase/auth';
  import * as firestoreSdk from 'firebase/firestore';
  import * as functionsSdk from 'firebase/functions';
  appSdk.initializeApp({projectId: '${PROJECT_ID}', apiKey: 'local'});
  authSdk.connectAuthEmulator(authSdk.getAuth(), 'http://${HOST}:${stackPorts.auth}', {disableWarnings: true});
  firestoreSdk.connectFirestoreEmulator(firestoreSdk.getFirestore(), '${HOST}', ${stackPorts.firestore});
  functionsSdk.connectFunctionsEmulator(functionsSdk.getFunctions(), '${HOST}', ${stackPorts.functions});
  await authSdk.signInWithCustomToken(authSdk.getAuth(), '${token}');
`;

test("the console page's example prints what its comments say", async () => {
  const office = await createOffice();
  const route = await office.addRoute(await office.addDriver(), {
    stops: [{items: [{name: 'Nasal cannula', quantity: 4}]}],
  });
  await storeProof(office, route.stops[0], {
    item: {actualQuantity: 3, shortReason: 'missing'},
  });
  await eventually(async () =>
    expect(await office.held.reviews()).toHaveLength(1),
  );
  const token = await office.desk.auth.createCustomToken(
    (await addDispatcher(office)).id,
  );

  const page = await readFile(`${ROOT}/docs/console.md`, 'utf8');
  const example = [...page.matchAll(/```js\n(.*?)```/gs)]
    .map(([, code]) => code)
    .join('');
  const promised = [...example.matchAll(/^console\.log.* \/\/ (.*)$/gm)].map(
    ([, line]) => line,
  );
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [
      '--input-type=module',
      '--eval',
      `${signedIn(token)}${example}process.exit();`,
    ],
    {cwd: ROOT, env: {}},
  );
  expect(stdout.trim().split('\n')).toEqual(promised);
});
