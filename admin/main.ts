import {runAdmin} from './program';

runAdmin();
