import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList, Column, IconRow, Switch} from '../../Components';
import {useAction, useWorkspace} from '../../hooks';
import {SharingProblems} from './SharingProblems';
import {useSharing} from './useSharing';
import {useStatusLine} from './useStatusLine';
import {useTurnOff} from './useTurnOff';

/** The switch in Account, with everything that is in the way of sharing. */
export function SharingCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOn = useSharing('status') === 'on';
  const consented = useSharing('consented');
  const asking = useSharing('asking');
  const hasProblem = useSharing('warnings').length > 0;
  const statusLine = useStatusLine();
  const turnOn = useAction(useWorkspace().tracking.turnOn).run;
  const turnOff = useTurnOff();
  const soundTone = isOn ? 'success' : 'neutral';

  function start(): unknown {
    return consented ? turnOn() : navigation.navigate('Consent');
  }

  return (
    <CardList>
      <Column>
        <IconRow
          icon="location"
          tone={hasProblem ? 'warning' : soundTone}
          title={t('sharing.title')}
          detail={statusLine}
          trailing={
            <Switch
              label={t('sharing.title')}
              value={isOn}
              disabled={asking}
              onChange={on => (on ? start() : turnOff())}
            />
          }
        />
        <SharingProblems />
      </Column>
    </CardList>
  );
}
