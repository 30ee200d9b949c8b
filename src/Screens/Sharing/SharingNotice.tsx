import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {useAction, useWorkspace} from '../../hooks';
import {useProblemTitle} from './useProblemTitle';
import {useSharing} from './useSharing';
import {useTurnOff} from './useTurnOff';

/** On Today: that sharing is on, with its worst problem, or that it ended by itself. */
export function SharingNotice(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useSharing('status');
  const [warning] = useSharing('warnings');
  const interruption = useSharing('interruption');
  const titleOf = useProblemTitle();
  const turnOff = useTurnOff();
  const dismiss = useAction(useWorkspace().tracking.dismissInterruption);

  if (status !== 'on') {
    return (
      interruption && (
        <Banner
          icon="location"
          title={t('sharing.stopped')}
          text={t(`sharing.interruption.${interruption}`)}
          action={{label: t('sharing.dismiss'), onPress: dismiss.run}}
        />
      )
    );
  }
  return warning ? (
    <Banner
      icon="location"
      title={t('sharing.isOnWithProblem')}
      text={titleOf(warning)}
      action={{
        label: t('sharing.details'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Account'}),
      }}
    />
  ) : (
    <Banner
      tone="success"
      icon="location"
      text={t('sharing.isOn')}
      action={{label: t('sharing.turnOff'), onPress: turnOff}}
    />
  );
}
