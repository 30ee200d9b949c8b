import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Column} from '../../Components';
import {InterruptionBanner, WarningBanner} from './SharingProblems';
import {useSharing} from './useSharing';
import {useTurnOff} from './useTurnOff';

/** On Today: that sharing is on, with its worst problem, or that it ended by itself. */
export function SharingNotice(): ReactElement | null {
  const {t} = useTranslation();
  const isOn = useSharing('status') === 'on';
  const warning = useSharing('warnings')[0];
  const interruption = useSharing('interruption');
  const turnOff = useTurnOff();

  if (!isOn) {
    return interruption && <InterruptionBanner interruption={interruption} />;
  }
  return (
    <Column gap="sm">
      <Banner
        tone="success"
        icon="location"
        text={t('sharing.isOn')}
        action={{label: t('sharing.turnOff'), onPress: turnOff}}
      />
      {warning && <WarningBanner warning={warning} />}
    </Column>
  );
}
