import type {ReactElement} from 'react';
import {LOGINS} from '../../seed/logins';
import {codeIn, type CaughtMail} from '../../stack/mail';
import {Card} from './parts';
import {usePolled} from './server';

const SHOWN = 3;

export function MailCard(): ReactElement {
  const {value: caught = []} = usePolled<CaughtMail[]>('mail');
  const newest = [...caught.entries()].slice(-SHOWN).reverse();

  return (
    <Card title="Mail">
      {newest.map(([index, mail]) => (
        <details key={index}>
          <summary>
            <strong className="code">{codeIn(mail)}</strong> {mail.to}
          </summary>
          <h3>{mail.subject}</h3>
          <p>{mail.text}</p>
        </details>
      ))}
      <p className="muted">
        Sign in as one of these, and the code arrives here.
      </p>
      {Object.values(LOGINS).map(({email, about}) => (
        <p key={email} className="row">
          <code>{email}</code>
          <span className="muted">{about}</span>
        </p>
      ))}
    </Card>
  );
}
