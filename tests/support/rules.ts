import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT} from '../../dev/stack/lifetime';

export const RULES = readFileSync(path.join(ROOT, 'firestore.rules'), 'utf8');
