import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {stackPorts} from './addresses';
import {listen} from './http';
import type {Defer} from './lifetime';
import type {CaughtMail} from './mail';

/** Accepts any login and any mail, and delivers none. The list grows as mail arrives, oldest first. */
export async function startMailCatcher(
  defer: Defer,
): Promise<readonly CaughtMail[]> {
  const caught: CaughtMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({username}, _session, done) => done(null, {user: username}),
    onData(stream, {envelope}, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({subject = '', text = ''}) => {
          caught.push(
            ...envelope.rcptTo.map(({address}) => ({
              to: address,
              subject,
              text,
            })),
          );
          done();
        }, done);
    },
  });
  // A sender that hangs up midway must not end the stack.
  smtp.on('error', error => console.warn(`Mail catcher: ${error.message}`));
  defer(await listen(smtp.server, stackPorts.smtp));
  return caught;
}
