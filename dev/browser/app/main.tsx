import {createRoot} from 'react-dom/client';
import {App} from '../../../src/App';
import {createBrowserPhone} from '../../standIns/browser/phone';

const LOCK = 'porchlight-phone';
const root = createRoot(document.getElementById('root') as HTMLElement);

/** The database's files open in one tab at a time. The lock is held until this one closes. */
async function takeTurn(): Promise<void> {
  const {held} = await navigator.locks.query();
  if (held?.some(({name}) => name === LOCK)) {
    root.render(
      <p role="alert" className="waiting">
        Porchlight is open in another tab. Close that one, and it will start
        here.
      </p>,
    );
  }
  await new Promise(granted =>
    navigator.locks.request(LOCK, () => new Promise(granted)),
  );
}

async function launch(): Promise<void> {
  // A phone has its fonts before the first layout.
  await Promise.all([
    takeTurn(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  const {dependencies, controls} = await createBrowserPhone();
  window.porchlight = controls;
  root.render(<App dependencies={dependencies} />);
  window.parent.dispatchEvent(
    new CustomEvent('phonelaunch', {detail: controls}),
  );
}

launch();
