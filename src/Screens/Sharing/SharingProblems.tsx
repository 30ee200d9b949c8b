import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {
  useAction,
  useAppSelector,
  useDependencies,
  useTimeFormat,
  useWorkspace,
} from '../../hooks';
import type {Interruption, SharingWarning} from '../../services/tracking/types';
import {useSharing} from './useSharing';

/** What keeps dispatch from seeing the driver, with the way to the phone's settings. */
export function WarningBanner({
  warning,
}: {
  warning: SharingWarning;
}): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useDependencies().ports;
  const format = useTimeFormat();
  const lastFixAt = useSharing('lastFixAt');
  const today = useAppSelector(state => state.day.today);
  const openSettings = useAction(
    permissions.openSettings,
    t('sharing.settingsFailed'),
  );
  const text =
    warning === 'stalled' && lastFixAt !== null
      ? t('sharing.stalledSince', {time: format.recent(lastFixAt, today)})
      : t(`sharing.warning.${warning}`);
  return (
    <Banner
      text={text}
      action={{label: t('common.openSettings'), onPress: openSettings.run}}
    />
  );
}

/** Why sharing ended without the driver turning it off. */
export function InterruptionBanner({
  interruption,
}: {
  interruption: Interruption;
}): ReactElement {
  const {t} = useTranslation();
  const dismiss = useAction(useWorkspace().tracking.dismissInterruption);
  return (
    <Banner
      text={t(`sharing.interruption.${interruption}`)}
      action={{label: t('sharing.dismiss'), onPress: dismiss.run}}
    />
  );
}
