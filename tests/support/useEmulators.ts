import {emulatorEnvironment} from '../../dev/stack/addresses';

Object.assign(process.env, emulatorEnvironment);
