import {once} from 'node:events';
import * as logger from 'firebase-functions/logger';
import {SMTPServer} from 'smtp-server';
import {codeMail} from './codeMail';
import {sendBySmtp} from './smtp';

jest.mock('firebase-functions/logger');

/** The server offers no TLS, and refuses every recipient by name. */
async function sendThrough(host) {
  const onAuth = jest.fn((_login, _session, done) => done(null, {user: 'any'}));
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth,
    onRcptTo: ({address}, _session, done) =>
      done(new Error(`No mailbox ${address}`)),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const settings = {
    host,
    port: smtp.server.address().port,
    auth: {user: 'user', pass: 'pass'},
    from: 'office@example.com',
  };
  const sent = await sendBySmtp(
    settings,
    codeMail('dana@example.com', 'en', '123456'),
  );
  await new Promise(resolve => smtp.close(resolve));
  return {sent, sawPassword: onAuth.mock.calls.length > 0};
}

test('a refused mail is reported, and logged without the address', async () => {
  expect(await sendThrough('127.0.0.1')).toEqual({
    sent: false,
    sawPassword: true,
  });
  expect(logger.error).toHaveBeenLastCalledWith(
    expect.not.stringContaining('dana'),
    {code: 'EENVELOPE', responseCode: 550},
  );
});

test('a named host that offers no TLS never sees the password', async () => {
  expect(await sendThrough('localhost')).toEqual({
    sent: false,
    sawPassword: false,
  });
  expect(logger.error).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.objectContaining({code: 'ETLS'}),
  );
});
