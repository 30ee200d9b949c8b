import ts from 'typescript';
import type {QueryShape} from '../../support/indexes';

const NEED_AN_INDEX = ['where', 'orderBy'];

function descendants(node: ts.Node): ts.Node[] {
  return node.getChildren().flatMap(child => [child, ...descendants(child)]);
}

function calledName({expression}: ts.CallExpression): string {
  return ts.isPropertyAccessExpression(expression)
    ? expression.name.text
    : expression.getText();
}

function unreadable(node: ts.Node): never {
  throw new Error(
    `Write this query with literal names, so that its index can be checked: ${node.getText()}`,
  );
}

function literal(node: ts.Node): string {
  return ts.isStringLiteralLike(node) ? node.text : unreadable(node.parent);
}

/** What a variable was last declared as, above its use. */
function resolve(node: ts.Node): ts.Node {
  if (!ts.isIdentifier(node)) {
    return node;
  }
  const declared = descendants(node.getSourceFile())
    .filter(ts.isVariableDeclaration)
    .findLast(
      each => each.name.getText() === node.text && each.end <= node.pos,
    );
  return declared?.initializer ?? node;
}

/** The calls that build a query, in the Admin SDK's chained form or the web SDK's `query(…)`. */
function stepsOf(expression: ts.Node): ts.CallExpression[] {
  const node = resolve(expression);
  if (!ts.isCallExpression(node)) {
    return [];
  }
  if (ts.isPropertyAccessExpression(node.expression)) {
    return [...stepsOf(node.expression.expression), node];
  }
  if (calledName(node) !== 'query') {
    return [node];
  }
  return node.arguments
    .map(stepsOf)
    .flatMap(steps => (steps.length > 0 ? steps : unreadable(node)));
}

/** From `'stops'`, `paths.stops`, `paths.allOwn(id, 'notes')` or a template that ends in the name. */
function collectionIn(step: ts.CallExpression): string {
  return (
    step.getText().match(/['"`./](\w+)['"`,\s)]*$/)?.[1] ?? unreadable(step)
  );
}

function shapeOf(steps: ts.CallExpression[]): QueryShape {
  const named = (pattern: RegExp): ts.CallExpression[] =>
    steps.filter(step => pattern.test(calledName(step)));
  named(/^(and|or)$/).forEach(unreadable);
  const [source = unreadable(steps[0])] =
    named(/^collection(Group)?$/).reverse();
  return {
    collection: collectionIn(source),
    group: calledName(source) === 'collectionGroup',
    where: named(/^where$/).map(({arguments: [field, operator]}) => [
      literal(field),
      literal(operator),
    ]),
    orderBy: named(/^orderBy$/).map(({arguments: [field, direction]}) => [
      literal(field),
      direction && literal(direction) === 'desc' ? 'desc' : 'asc',
    ]),
  };
}

/** Each query in the code that filters or sorts. Throws on one that cannot be read. */
export function findQueries(code: string): QueryShape[] {
  const file = ts.createSourceFile(
    'code.ts',
    code,
    ts.ScriptTarget.Latest,
    true,
  );
  const chains = descendants(file).filter(ts.isCallExpression).map(stepsOf);
  const isPartOfAnother = (steps: ts.CallExpression[]): boolean =>
    chains.some(
      other =>
        other.length > steps.length &&
        steps.every(step => other.includes(step)),
    );
  return chains
    .filter(
      steps =>
        steps.some(step => NEED_AN_INDEX.includes(calledName(step))) &&
        !isPartOfAnother(steps),
    )
    .map(shapeOf);
}
