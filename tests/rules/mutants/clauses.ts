/** The condition of an `allow`, or what a function returns. */
interface Clause {
  functionName?: string;
  /** Offsets in the source. */
  start: number;
  end: number;
  /** The requests that evaluate it, each a collection and a method, such as `notes create`. */
  reach: Set<string>;
}

const PIECE = new RegExp(
  [
    String.raw`match (?<path>\S+) \{`,
    String.raw`function (?<name>\w+)[^]*?return (?<result>[^;]+);\s*\}`,
    String.raw`allow (?<methods>[^:]+): if (?<condition>[^;]+);`,
    String.raw`\}`,
  ].join('|'),
  'g',
);

const SHORTHANDS: Record<string, string[]> = {
  read: ['get', 'list'],
  write: ['create', 'update', 'delete'],
};

/** Blanks comments and strings, so that nothing in them reads as code. Offsets stay as they are. */
export function codeOnly(source: string): string {
  return source.replace(/\/\/.*|'[^']*'/g, found =>
    (found.startsWith('/') ? ' ' : '_').repeat(found.length),
  );
}

export function findClauses(code: string): Clause[] {
  const collections: string[] = [];
  const functions = new Map<string, Clause>();
  const grants: Clause[] = [];

  for (const {0: piece, index, groups = {}} of code.matchAll(PIECE)) {
    const end = index + piece.lastIndexOf(';');
    if (groups.path) {
      collections.push(groups.path.split('/').slice(-2)[0]);
    } else if (groups.name) {
      functions.set(groups.name, {
        functionName: groups.name,
        start: end - groups.result.length,
        end,
        reach: new Set(),
      });
    } else if (groups.methods) {
      const methods = groups.methods
        .split(', ')
        .flatMap(method => SHORTHANDS[method] ?? method);
      const reach = new Set(
        methods.map(method => `${collections.at(-1)} ${method}`),
      );
      grants.push({start: end - groups.condition.length, end, reach});
    } else {
      collections.pop();
    }
  }

  function spread(caller: Clause): void {
    for (const [, name] of code
      .slice(caller.start, caller.end)
      .matchAll(/(\w+)\(/g)) {
      const callee = functions.get(name);
      if (callee) {
        caller.reach.forEach(request => callee.reach.add(request));
        spread(callee);
      }
    }
  }
  grants.forEach(spread);

  const clauses = [...functions.values(), ...grants];
  if (clauses.length !== code.match(/\b(allow|return)\b/g)?.length) {
    throw new Error(
      'A rule could not be read. Name each function once, and space it like the others.',
    );
  }
  return clauses.sort((a, b) => a.start - b.start);
}
