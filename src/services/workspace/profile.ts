import {paths} from '../../domain/paths';
import {driverSchema, organizationSchema} from '../../domain/people';
import type {Database} from '../database/database';
import {loadSetting, type Setting} from '../database/setting';
import type {SyncEngine} from '../sync/engine';
import type {Profile} from './types';

/** `granted` is the profile that came with a sign-in. Without one, the database must hold it. */
export async function loadProfile(
  database: Database,
  granted?: Profile,
): Promise<Setting<Profile>> {
  const profile = await loadSetting(database, 'profile', granted);
  if (granted) {
    await database.transaction(tx => profile.save(tx, granted));
  }
  if (!profile.get()) {
    throw new Error('The database has no driver');
  }
  return profile as Setting<Profile>;
}

export function followProfile(
  database: Database,
  profile: Setting<Profile>,
  {connection, onCatchUp, watch}: SyncEngine,
): void {
  const {id, orgId} = profile.get().driver;

  function update(change: Partial<Profile>): Promise<void> {
    return database.transaction(async tx => {
      const next = {...profile.get(), ...change};
      if (JSON.stringify(next) !== JSON.stringify(profile.get())) {
        await profile.save(tx, next);
      }
    });
  }

  connection.drivers.subscribe(document => {
    const {data: driver} = driverSchema.safeParse(document);
    if (driver) {
      // If the disk is full, the next check tries again.
      update({driver}).catch(() => undefined);
    }
  });
  onCatchUp(async () =>
    update({
      organization: organizationSchema.parse(
        await connection.documents.read(paths.organization(orgId)),
      ),
    }),
  );
  // So that a phone left open shows no patients to a driver who has been disabled.
  watch(
    () => ({collection: paths.drivers, where: [['__name__', '==', id]]}),
    async ({documents}) => {
      if (!documents[0]?.active) {
        await connection.check();
      }
    },
  );
}
