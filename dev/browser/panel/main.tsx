import {useEffect, useRef, useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import type {Overview} from '../../office/overview';
import {LOGINS} from '../../seed/logins';
import type {PhoneControls} from '../../standIns/browser/phone';
import {DriverCard} from './DriverCard';
import {MailCard} from './MailCard';
import {MessagesCard} from './MessagesCard';
import {PermissionsCard} from './PermissionsCard';
import {PhoneCard} from './PhoneCard';
import {ProofCard} from './ProofCard';
import {RoutesCard} from './RoutesCard';
import {usePolled} from './server';

function Workbench(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneControls>();
  const [email, setEmail] = useState(LOGINS.driver.email);
  const {value: held, problem} = usePolled<Overview>(
    `overview?${new URLSearchParams({email})}`,
  );

  useEffect(() => {
    const launched = (event: CustomEvent<PhoneControls>): void =>
      setPhone(event.detail);
    window.addEventListener('phonelaunch', launched);
    return () => window.removeEventListener('phonelaunch', launched);
  }, []);

  return (
    <>
      <iframe ref={frame} title="Phone" src="/app/" />
      <main>
        <header className="row">
          <h1>Porchlight dev panel</h1>
          <a href="/app/">Open the app alone</a>
        </header>
        {problem && (
          <p role="alert">
            The server could not be read. Is <code>npm run dev</code> running? (
            {problem})
          </p>
        )}
        <div className="columns">
          <div>
            <MailCard />
            {phone && (
              <PhoneCard
                phone={phone}
                held={held}
                onRestart={() =>
                  frame.current?.contentWindow?.location.reload()
                }
              />
            )}
            {phone && <PermissionsCard device={phone.device} />}
          </div>
          {held && (
            <div>
              <DriverCard held={held} email={email} onChoose={setEmail} />
              <ProofCard held={held} />
              <MessagesCard key={held.driver.id} held={held} />
              <RoutesCard held={held} />
            </div>
          )}
        </div>
      </main>
    </>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <Workbench />,
);
