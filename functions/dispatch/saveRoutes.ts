import pMap from 'p-map';
import {z} from 'zod';
import {getOrganization} from '../accounts/organizations';
import {audited, type Desk} from '../core/desk';
import {InvalidInput, parseInput, Refusal, type Fault} from '../core/refusal';
import {absentRoutes} from './absentRoutes';
import {draftRoute, type RouteDraft, type RouteReport} from './draftRoute';
import {findRepeats} from './repeats';
import {
  routeIdOf,
  routeInput,
  stopIdOf,
  type RouteInput,
  type RoutePlan,
} from './routePlan';

const ROUTES_AT_ONCE = 12;

type ImportProgress = (
  phase: 'checking' | 'saving',
  done: number,
  total: number,
) => void;

interface Preview extends Omit<RouteDraft, 'write'> {
  plan: RoutePlan;
}

function refuseAny(faults: Fault[]): void {
  if (faults.length > 0) {
    throw new InvalidInput(faults);
  }
}

function commit(
  desk: Desk,
  plan: RoutePlan,
  imported: ReadonlySet<string>,
): Promise<RouteReport> {
  return audited(desk, 'saveRoute', plan, async transaction => {
    const draft = await draftRoute(desk, transaction, plan, imported);
    await draft.write();
    return draft.report;
  });
}

/** Creates the route with this name and date, or brings it in line with the plan. All or nothing. */
export async function saveRoute(
  desk: Desk,
  input: RouteInput,
): Promise<RouteReport> {
  const plan = parseInput(routeInput, input);
  refuseAny(
    findRepeats([plan]).map(({path, message}) => ({
      path: path.slice(1),
      message,
    })),
  );
  return commit(desk, plan, new Set());
}

/** Every check of an import that needs no server. A fault's path begins with its route's index. */
export function parseRoutes(input: RouteInput[]): RoutePlan[] {
  const plans = parseInput(z.array(routeInput), input);
  refuseAny(findRepeats(plans));
  return plans;
}

async function previewAll(
  desk: Desk,
  plans: RoutePlan[],
  imported: ReadonlySet<string>,
  onProgress?: ImportProgress,
): Promise<Preview[]> {
  const previews: Preview[] = [];
  const faults: Fault[][] = [];
  let done = 0;
  const preview = async (plan: RoutePlan, index: number): Promise<void> => {
    try {
      const {report, entangled} = await desk.db.runTransaction(
        reads => draftRoute(desk, reads, plan, imported),
        {readOnly: true},
      );
      previews[index] = {plan, report, entangled};
    } catch (error) {
      if (!(error instanceof InvalidInput)) {
        throw error;
      }
      faults[index] = error.faults.map(({path, message}) => ({
        path: [index, ...path],
        message,
      }));
    }
    onProgress?.('checking', ++done, plans.length);
  };
  await pMap(plans, preview, {concurrency: ROUTES_AT_ONCE});
  refuseAny(faults.flat());
  return previews;
}

/** A route that passed its check can still be refused, if it has changed since. The input is not at fault. */
function interrupted({name, date}: RoutePlan, error: unknown): never {
  throw error instanceof InvalidInput
    ? new Refusal(
        'aborted',
        `The import stopped at ${date} ${name}: ${error.faults[0]?.message}. Other routes may have been saved.`,
      )
    : error;
}

/**
 * Checks every route against the server, and writes only if all of them pass. Each route then commits
 * on its own, so an import that is cut short is finished by running it again. The reports come
 * in the input's order, followed by those days' other routes, whose stops are all left out.
 */
export async function importRoutes(
  desk: Desk,
  input: RouteInput[],
  onProgress?: ImportProgress,
): Promise<RouteReport[]> {
  const plans = parseRoutes(input);
  const imported = new Set(
    plans.flatMap(plan => [
      routeIdOf(desk.orgId, plan),
      ...plan.stops.map(stop => stopIdOf(desk.orgId, plan.date, stop)),
    ]),
  );
  await getOrganization(desk, desk.orgId);
  const previews = await previewAll(desk, plans, imported, onProgress);

  const changed = previews.filter(({report}) => report.changed);
  let done = 0;
  const save = async (preview: Preview): Promise<void> => {
    preview.report = await commit(desk, preview.plan, imported).catch(error =>
      interrupted(preview.plan, error),
    );
    onProgress?.('saving', ++done, changed.length);
  };
  // Routes that trade stops would wait on each other's locks, so they go one at a time.
  await pMap(
    changed.filter(({entangled}) => entangled),
    save,
    {concurrency: 1},
  );
  await pMap(
    changed.filter(({entangled}) => !entangled),
    save,
    {concurrency: ROUTES_AT_ONCE},
  );

  const dates = new Set(plans.map(({date}) => date));
  const absent = await pMap(dates, date => absentRoutes(desk, date, imported), {
    concurrency: ROUTES_AT_ONCE,
  });
  return [...previews.map(({report}) => report), ...absent.flat()];
}
