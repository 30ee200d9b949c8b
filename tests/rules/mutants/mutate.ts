import {codeOnly, findClauses} from './clauses';

/** The rules with one condition removed. */
export interface Mutant {
  rules: string;
  removed: string;
  line: number;
  /** Without a requirement the rules allow more; without one side of an `||`, less. */
  allowsMore: boolean;
  reach: Set<string>;
}

/** These return a value, so they hold no condition to remove. */
const NOT_CONDITIONS = ['consentOf', 'consentAfterWrite', 'statusesAfter'];

type Span = [start: number, end: number];

/** The trimmed parts between the operators that stand outside all brackets. */
function split(code: string, [start, end]: Span, operators: string[]): Span[] {
  const parts: Span[] = [];
  let depth = 0;
  let from = start;
  for (let at = start; at < end; at++) {
    depth +=
      Number('([{'.includes(code[at])) - Number(')]}'.includes(code[at]));
    const operator =
      depth === 0 && operators.find(each => code.startsWith(each, at));
    if (operator) {
      parts.push([from, at]);
      from = at + operator.length;
    }
  }
  parts.push([from, end]);
  return parts.map(([a, b]) => [
    b - code.slice(a, b).trimStart().length,
    a + code.slice(a, b).trimEnd().length,
  ]);
}

/** Each single requirement, to replace by `true`, and each alternative, to replace by `false`. */
function removals(code: string, span: Span): [Span, boolean][] {
  const within = (parts: Span[]): [Span, boolean][] =>
    parts.flatMap(part => removals(code, part));
  const branches = split(code, span, ['?', ':']).slice(1);
  if (branches.length > 0) {
    return within(branches);
  }
  const alternatives = split(code, span, ['||']);
  if (alternatives.length > 1) {
    return [
      ...alternatives.map((part): [Span, boolean] => [part, false]),
      ...within(alternatives),
    ];
  }
  const requirements = split(code, span, ['&&']);
  if (requirements.length > 1) {
    return within(requirements);
  }
  const [start, end] = span;
  return code[start] === '(' && code[end - 1] === ')'
    ? within(split(code, [start + 1, end - 1], []))
    : [[span, true]];
}

export function mutate(source: string): Mutant[] {
  const code = codeOnly(source);
  const conditions = findClauses(code).filter(
    ({functionName = ''}) => !NOT_CONDITIONS.includes(functionName),
  );
  return conditions.flatMap(clause =>
    removals(code, [clause.start, clause.end]).map(
      ([[start, end], allowsMore]) => ({
        rules: source.slice(0, start) + allowsMore + source.slice(end),
        removed: source.slice(start, end).replace(/\s+/g, ' '),
        line: source.slice(0, start).split('\n').length,
        allowsMore,
        reach: clause.reach,
      }),
    ),
  );
}
