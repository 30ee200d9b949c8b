import {useEffect, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Provider} from 'react-redux';
import {WorkspaceContext} from '../context/contexts';
import {
  showToast,
  useAnnouncement,
  useAppSelector,
  useDependencies,
  useSignal,
  useWorkspace,
} from '../hooks';
import {createStore, mirror} from '../redux/store';
import type {Workspace} from '../services/workspace/types';
import {Frame} from './Frame';
import {SignedInStack} from './SignedInStack';

function ConflictToasts(): null {
  const {t} = useTranslation();
  const {conflicts} = useWorkspace();
  const {haptics} = useDependencies().ports;
  useEffect(
    () =>
      conflicts.subscribe(() => {
        haptics.play('warning');
        showToast(t('stop.changedByDispatch'), 'warning');
      }),
    [conflicts, haptics, t],
  );
  return null;
}

/** Spoken from here, as several screens with the banner are mounted at once. */
function OfflineAnnouncement(): null {
  const {t} = useTranslation();
  const online = useAppSelector(state => state.sync.online);
  useAnnouncement(online ? null : t('common.offline.title'));
  return null;
}

export function SignedIn({workspace}: {workspace: Workspace}): ReactElement {
  const store = useMemo(() => createStore(workspace), [workspace]);
  useEffect(() => mirror(workspace, store), [workspace, store]);
  const {language, appearance} = useSignal(workspace.preferences);
  const {driver} = useSignal(workspace.profile);
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={store}>
        <Frame locale={language ?? driver.locale} appearance={appearance}>
          <ConflictToasts />
          <OfflineAnnouncement />
          <SignedInStack />
        </Frame>
      </Provider>
    </WorkspaceContext>
  );
}
