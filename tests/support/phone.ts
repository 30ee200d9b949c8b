import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {emulatedServer} from '../../dev/office/server';
import {
  createEmulatedBackend,
  type EmulatedBackend,
  type EmulatorOptions,
} from '../../dev/standIns/backend';
import {createDevice} from '../../dev/standIns/device';
import {createScriptedPhotos} from '../../dev/standIns/node/photoSource';
import {createNodeSqlDriver} from '../../dev/standIns/node/sqlDriver';
import {keychainPersistence} from '../../dev/standIns/tokenPersistence';
import {getOrganization, type Server} from '../../functions/operations';
import type {Driver} from '../../src/domain/people';
import {createFirestoreMediaStore} from '../../src/services/firebase/mediaStore';
import type {Ports} from '../../src/services/ports';
import type {Backend, Listeners} from '../../src/services/ports/backend';
import {createSession} from '../../src/services/session/session';
import {eventually} from './eventually';
import {assertIndexed} from './indexes';
import {createManualClock} from './manualClock';
import {createLink} from './phone/link';
import {createProcess, type Disk} from './phone/process';

export {eventually};

export interface PhoneOptions {
  clock?: ReturnType<typeof createManualClock>;
  /** Where the emulators are reached, such as through a proxy. */
  emulatorPorts?: EmulatorOptions['ports'];
  /** A Firestore project other than the stack's own. */
  project?: {id: string; server: Server};
  /** Replaces the live listeners, on the server's side of the link. */
  listeners?(backend: Backend): Listeners;
  /** Replaces ports, at each launch. */
  customize?(ports: Ports): Partial<Ports>;
}

const unclosed = new Set<() => Promise<void>>();
// Outside Jest, as in a benchmark, the caller closes its phones.
(globalThis as {afterAll?(task: () => unknown): void}).afterAll?.(() =>
  Promise.all([...unclosed].map(close => close())),
);

/** What `verifySignInCode` answers with. */
async function grantFor(driver: Driver, server = emulatedServer()) {
  return {
    driver,
    token: await server.auth.createCustomToken(driver.id),
    organization: await getOrganization(server, driver.orgId),
  };
}

/** The app's real services on real encrypted SQLite, against the emulators. It starts launched and signed out. */
export async function createPhone({
  clock = createManualClock(),
  emulatorPorts,
  project,
  listeners = backend => backend.listeners,
  customize,
}: PhoneOptions = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'porchlight-phone-'));
  const keychain = new Map<string, string>();
  const device = createDevice(clock, keychain);
  const photos = createScriptedPhotos(device.ports.files);
  const {attach, ...link} = createLink(() => device.settings.get().network);
  const disk: Disk = {full: false};
  // Kept open after a kill, since what a dead app had sent can still arrive.
  const backends: EmulatedBackend[] = [];

  function boot() {
    const backend = createEmulatedBackend({
      ports: emulatorPorts,
      projectId: project?.id,
      persistence: keychainPersistence(device.ports.secrets),
    });
    backends.push(backend);
    const ports: Ports = {
      ...device.ports,
      photos,
      sql: createNodeSqlDriver(folder),
      backend: attach({...backend, listeners: listeners(backend)}),
      createMediaStore: createFirestoreMediaStore,
    };
    const running = createProcess({...ports, ...customize?.(ports)}, disk);
    return {session: createSession(running.ports), kill: running.kill};
  }

  let app = boot();

  const phone = {
    ...link,
    folder,
    keychain,
    device,
    clock,
    photos,
    disk,
    get session() {
      return app.session;
    },
    /** A new object after each launch or sign-in. */
    get workspace() {
      const state = app.session.state.get();
      if (state.phase !== 'signedIn') {
        throw new Error(`The phone is ${state.phase}`);
      }
      return state.workspace;
    },
    /** Skips the mail, whose limits would slow a test down. */
    enterCode(driver: Driver) {
      const restore = link.intercept((request, send) =>
        request.op === 'call' ? grantFor(driver, project?.server) : send(),
      );
      return app.session.submitCode(driver.email, '000000').finally(restore);
    },
    /** Also waits for the day to load, and for live changes to flow. */
    async signIn(driver: Driver) {
      const problem = await phone.enterCode(driver);
      if (problem) {
        throw new Error(`Sign-in failed: ${problem.reason}`);
      }
      await phone.workspace.day.refresh();
      await link.listening();
      return phone.workspace;
    },
    setNetwork: (network: 'online' | 'offline' | 'silent') =>
      device.change({network}),
    /** Waits, without prompting the app, until its queue is empty. */
    drained: () =>
      eventually(() => {
        const {pending, pendingByType} = phone.workspace.sync.status.get();
        if (pending > 0) {
          throw new Error(`Still queued: ${JSON.stringify(pendingByType)}`);
        }
      }),
    /** As the system would: nothing gets to finish. */
    kill: () => app.kill(),
    async restart() {
      app.kill();
      app = boot();
      await app.session.start();
    },
    async close() {
      unclosed.delete(phone.close);
      app.kill();
      await Promise.all(backends.splice(0).map(backend => backend.close()));
      await rm(folder, {recursive: true, force: true});
      // The emulator serves any query. Hosted Firestore would refuse one that has no index.
      link.requests.forEach(
        request => 'query' in request && assertIndexed(request.query),
      );
    },
  };

  unclosed.add(phone.close);
  await app.session.start();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
