import {runAdmin} from '../admin/program';
import {SEEDED_ORGANIZATION} from './seed/logins';
import {emulatorEnvironment} from './stack/addresses';

Object.assign(process.env, emulatorEnvironment);
process.env.PORCHLIGHT_ORG ??= SEEDED_ORGANIZATION;
runAdmin();
