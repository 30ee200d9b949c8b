import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {paths} from '../../src/domain/paths';
import {organizationSchema, type Organization} from '../../src/domain/people';
import {audited, operatorDesk, type Desk} from '../core/desk';
import {isSame} from '../core/digest';
import {parseInput, Refusal} from '../core/refusal';
import {parseDocument, type Server} from '../core/server';
import {typed} from '../core/typed';
import {DEFAULT_FITTING_CHECKLIST} from './fittingChecklist';

const {shape} = organizationSchema;

const ZONE_FORMAT = 'Use an IANA time zone, such as America/Chicago';

/** No abbreviations: `Intl` takes EST for Panama, which has no summer time, and BST for Dhaka. */
export const timeZoneInput = z
  .string()
  .trim()
  .regex(/\/|^UTC$/i, ZONE_FORMAT)
  .transform((timeZone, context) => {
    try {
      return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions()
        .timeZone;
    } catch {
      context.addIssue(ZONE_FORMAT);
      return z.NEVER;
    }
  });

const settings = z.strictObject({
  name: typed(shape.name),
  timeZone: timeZoneInput,
  dispatchPhone: typed(shape.dispatchPhone.unwrap()).nullable(),
  features: shape.features.strict(),
  fittingChecklist: shape.fittingChecklist.refine(
    points => new Set(points.map(point => point.id)).size === points.length,
    'Give each point its own id',
  ),
});

const newOrganization = settings.extend({
  id: shape.id,
  dispatchPhone: settings.shape.dispatchPhone.default(null),
  features: settings.shape.features.default({translation: false}),
  fittingChecklist: settings.shape.fittingChecklist.default(
    DEFAULT_FITTING_CHECKLIST,
  ),
});
export type NewOrganization = z.input<typeof newOrganization>;

export async function getOrganization(
  {db}: Server,
  orgId: string,
  transaction?: Transaction,
): Promise<Organization> {
  const ref = db.doc(paths.organization(orgId));
  const snapshot = await (transaction?.get(ref) ?? ref.get());
  if (!snapshot.exists) {
    throw new Refusal('not-found', `There is no organization "${orgId}".`);
  }
  return parseDocument(organizationSchema, snapshot);
}

export async function createOrganization(
  server: Server,
  input: NewOrganization,
): Promise<Organization> {
  const {id, ...fields} = parseInput(newOrganization, input);
  const ref = server.db.doc(paths.organization(id));
  await audited(
    operatorDesk(server, id),
    'createOrganization',
    fields,
    async transaction => {
      const existing = await transaction.get(ref);
      if (!existing.exists) {
        transaction.create(ref, fields);
      } else if (!isSame(existing.data(), fields)) {
        throw new Refusal(
          'already-exists',
          `The organization "${id}" already exists, with other settings.`,
        );
      }
      return {changed: !existing.exists};
    },
  );
  return {id, ...fields};
}

/** Changes only the settings given. */
export async function updateOrganization(
  desk: Desk,
  input: Partial<z.input<typeof settings>>,
): Promise<Organization> {
  const given = Object.entries(parseInput(settings.partial(), input)).filter(
    ([, value]) => value !== undefined,
  );
  if (given.length === 0) {
    throw new Refusal('invalid-argument', 'Give a setting to change.');
  }
  const changes = Object.fromEntries(given);
  await audited(desk, 'updateOrganization', changes, async transaction => {
    const before = await getOrganization(desk, desk.orgId, transaction);
    transaction.update(desk.db.doc(paths.organization(desk.orgId)), changes);
    return {changed: !isSame(before, {...before, ...changes}), ...changes};
  });
  return getOrganization(desk, desk.orgId);
}
