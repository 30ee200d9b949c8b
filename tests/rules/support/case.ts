import type {Query} from '../../../src/services/ports/backend';
import {CAST, type Who} from './cast';

export type Fields = Record<string, unknown>;

export interface Doc {
  path: string;
  fields: Fields;
}

export interface Change extends Doc {
  mode: 'set' | 'update' | 'delete';
}

export interface Listing extends Pick<Query, 'collection' | 'where' | 'anyOf'> {
  /** Across every collection of that name. */
  group?: boolean;
}

export type Request = {get: string} | {list: Listing} | {commit: Change[]};

/** One request, and whether the rules allow it to each person who tries. */
export interface Case {
  title: string;
  /** Stored beforehand, beside the staff's accounts. */
  given: Doc[];
  request: Request;
  allowed: Partial<Record<Who, boolean>>;
}

export function set(...docs: Doc[]): {commit: Change[]} {
  return {commit: docs.map(doc => ({...doc, mode: 'set'}))};
}

export function update({path}: Doc, fields: Fields): {commit: Change[]} {
  return {commit: [{path, fields, mode: 'update'}]};
}

export function together(...parts: {commit: Change[]}[]): {commit: Change[]} {
  return {commit: parts.flatMap(part => part.commit)};
}

export function allows(
  what: string,
  request: Request,
  given: Doc[] = [],
): Case {
  return {title: `allows ${what}`, given, request, allowed: {owner: true}};
}

export function refuses(
  what: string,
  request: Request,
  given: Doc[] = [],
): Case {
  return {title: `refuses ${what}`, given, request, allowed: {owner: false}};
}

/** Tried by the whole cast. */
export function openTo(
  people: Who[],
  what: string,
  request: Request,
  given: Doc[],
): Case {
  const everyone = Object.keys(CAST) as Who[];
  return {
    title: `${what} is open to ${people.join(', ') || 'the server'} alone`,
    given,
    request,
    allowed: Object.fromEntries(
      everyone.map(who => [who, people.includes(who)]),
    ),
  };
}

function withField(
  fields: Fields,
  [name, ...rest]: string[],
  value: unknown,
): Fields {
  const {[name]: before, ...others} = fields;
  const after =
    rest.length > 0 ? withField(before as Fields, rest, value) : value;
  return after === undefined ? others : {...others, [name]: after};
}

/** A copy with other values. A dotted name reaches into a map, and `undefined` removes a field. */
export function but({path, fields}: Doc, changes: Fields): Doc {
  return {
    path,
    fields: Object.entries(changes).reduce(
      (changed, [name, value]) => withField(changed, name.split('.'), value),
      fields,
    ),
  };
}

export function parentOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function nameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function named({path, fields}: Doc, id: string): Doc {
  return {path: `${parentOf(path)}/${id}`, fields};
}

export function collectionOf({path}: Pick<Doc, 'path'>): string {
  return nameOf(parentOf(path));
}
