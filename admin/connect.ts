import type {Command} from 'commander';
import {initializeApp} from 'firebase-admin/app';
import {createServer, operatorDesk, type Desk} from '../functions/operations';

/** The operator's desk in the chosen project, with Google's application default credentials. */
export function connect(program: Command): Desk {
  const {project, org} = program.opts<{project?: string; org?: string}>();
  if (!project || !org) {
    throw new Error(
      'Name the Firebase project and the organization, with --project and --org.',
    );
  }
  return operatorDesk(createServer(initializeApp({projectId: project})), org);
}
