import fc from 'fast-check';
import type {Workspace} from '../../../src/services/workspace/types';
import type {Model} from '../model/model';
import type {Handset} from '../world/handset';
import type {World} from '../world/world';

export type Command = fc.AsyncCommand<Model, World>;
type Shape<Args> = {[Name in keyof Args]: fc.Arbitrary<Args[Name]>};

/** What is there to choose from is known only when the command runs. See `pick`. */
export const choice = fc.nat(59);

export const pick = <T>(options: T[], chosen: number): T | undefined =>
  options[chosen % options.length];

export function command<Args>(
  name: string,
  shape: Shape<Args>,
  run: (args: Args, model: Model, world: World) => unknown,
): fc.Arbitrary<Command> {
  return fc.record(shape).map(args => ({
    check: model => model.report.violations.length === 0,
    async run(model, world) {
      await run(args as Args, model, world);
      await world.traffic.react();
      model.glance();
    },
    toString: () => `\n${name} ${JSON.stringify(args)}`,
  }));
}

export interface Scene {
  handset: Handset;
  model: Model;
  world: World;
}

/** Something that happens to a phone, most often the first. */
export function onPhone<Args>(
  name: string,
  shape: Shape<Args>,
  run: (args: Args, scene: Scene) => unknown,
) {
  return command(
    name,
    {phone: fc.constantFrom(1, 1, 1, 2), ...shape},
    (args: Args & {phone: number}, model, world) =>
      run(args, {handset: world.handsets[args.phone - 1], model, world}),
  );
}

/** Something that a driver does, after opening the app if need be. */
export function inApp<Args>(
  name: string,
  shape: Shape<Args>,
  run: (args: Args, workspace: Workspace, scene: Scene) => unknown,
) {
  return onPhone(name, shape, async (args, scene) =>
    run(args, await scene.handset.open(), scene),
  );
}
