import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {enableScreens} from 'react-native-screens';
import {Cover} from './Components';
import {DependenciesContext, SessionContext} from './context/contexts';
import type {Dependencies} from './context/dependencies';
import {useSession, useSignal} from './hooks';
import {Frame} from './Navigations/Frame';
import {SignedIn} from './Navigations/SignedIn';
import {SignedOutStack} from './Navigations/SignedOutStack';
import {RecoveryScreen} from './Screens/Recovery/RecoveryScreen';
import type {Ports} from './services/ports';
import {createSession} from './services/session/session';
import type {Session} from './services/session/types';

// The default on a phone. Without it, a browser leaves the hidden tabs focusable.
enableScreens();

const sessions = new WeakMap<Ports, Session>();

/** Android can unmount the app and keep its process. The session stays, so that sync and sharing go on. */
function runningSession(ports: Ports): Session {
  let session = sessions.get(ports);
  if (!session) {
    session = createSession(ports);
    sessions.set(ports, session);
    session.start();
  }
  return session;
}

function CurrentPhase(): ReactElement {
  const session = useSession();
  const state = useSignal(session.state);
  if (state.phase === 'signedIn') {
    return <SignedIn workspace={state.workspace} />;
  }
  return (
    <Frame>
      {state.phase === 'starting' && <Cover />}
      {state.phase === 'signedOut' && <SignedOutStack />}
      {state.phase === 'unavailable' && (
        <RecoveryScreen cause="storage" onRetry={session.start} />
      )}
    </Frame>
  );
}

export function App({
  dependencies,
}: {
  dependencies: Dependencies;
}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesContext value={dependencies}>
          <SessionContext value={runningSession(dependencies.ports)}>
            <CurrentPhase />
          </SessionContext>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
