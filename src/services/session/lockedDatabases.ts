import {emailInput} from '../../domain/signIn';
import type {Ports} from '../ports';
import {openWorkspace, type OpenWorkspace} from '../workspace/workspace';
import type {Vault} from './vault';

/** Opens the database of a driver who is not signed in, without starting it. One that will not open is left alone. */
async function inspect<T>(
  ports: Ports,
  vault: Vault,
  driverId: string,
  look: (open: OpenWorkspace) => T | Promise<T>,
): Promise<T | null> {
  try {
    const open = await openWorkspace(ports, await vault.open(driverId));
    return await Promise.resolve(open).then(look).finally(open.close);
  } catch {
    return null;
  }
}

/** Another driver's database stays on the phone only while it holds unsent work. */
export async function wipeIdleOthers(
  ports: Ports,
  vault: Vault,
  driverId: string,
): Promise<void> {
  for (const other of await vault.drivers()) {
    if (
      other !== driverId &&
      (await inspect(ports, vault, other, open => !open.hasUnsentWork()))
    ) {
      await vault.wipe(other);
    }
  }
}

/** Firebase Auth can report a disabled account as merely signed out. A refused sign-in tells the two apart. */
export async function purgeRefused(
  ports: Ports,
  vault: Vault,
  email: string,
): Promise<void> {
  for (const driverId of await vault.drivers()) {
    await inspect(ports, vault, driverId, async open => {
      if (
        open.workspace.profile.get().driver.email === emailInput.parse(email)
      ) {
        await open.purge();
      }
    });
  }
}
