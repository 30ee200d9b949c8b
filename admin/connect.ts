import type {Command} from 'commander';
import {initializeApp} from 'firebase-admin/app';
import {createServer, operatorDesk, type Desk} from '../functions/operations';

/** The operator's desk in the chosen project, with Google's application default credentials. */
export async function connect(program: Command): Promise<Desk> {
  const {project, org} = program.opts<{project?: string; org?: string}>();
  if (!project || !org) {
    throw new Error(
      'Name the Firebase project and the organization, with --project and --org.',
    );
  }
  const desk = operatorDesk(
    createServer(initializeApp({projectId: project})),
    org,
  );
  // Firebase Auth fails at once, where Firestore would retry in silence for most of a minute.
  await desk.auth.listUsers(1).catch(({message}: Error) => {
    throw new Error(
      `Could not reach the Firebase project "${project}". Check its id, the connection and your credentials (see docs/admin.md).\n${message}`,
    );
  });
  return desk;
}
