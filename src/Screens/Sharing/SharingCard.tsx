import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardList, Column, IconRow, Switch} from '../../Components';
import type {Tone} from '../../constant/palette';
import {SPACE} from '../../constant/tokens';
import {useAction, useWorkspace} from '../../hooks';
import type {SharingStatus} from '../../services/tracking/types';
import {InterruptionBanner, WarningBanner} from './SharingProblems';
import {useSharing} from './useSharing';
import {useStatusLine} from './useStatusLine';
import {useTurnOff} from './useTurnOff';

const TONES: Record<SharingStatus, Tone> = {
  on: 'success',
  off: 'neutral',
  permission_missing: 'warning',
};

/** The switch in Account, with everything that is in the way of sharing. */
export function SharingCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useSharing('status');
  const consented = useSharing('consented');
  const asking = useSharing('asking');
  const warnings = useSharing('warnings');
  const interruption = useSharing('interruption');
  const statusLine = useStatusLine();
  const turnOn = useAction(useWorkspace().tracking.turnOn).run;
  const turnOff = useTurnOff();
  const start = consented ? turnOn : () => navigation.navigate('Consent');
  // A removed permission has its own warning here.
  const interrupted =
    interruption !== null && interruption !== 'permission_revoked';

  return (
    <CardList>
      <Column>
        <IconRow
          icon="location"
          tone={TONES[status]}
          title={t('sharing.title')}
          detail={statusLine}
          trailing={
            <Switch
              label={t('sharing.title')}
              value={status === 'on'}
              disabled={asking}
              onChange={on => (on ? start() : turnOff())}
            />
          }
        />
        {(interrupted || warnings.length > 0) && (
          <Column gap="sm" style={styles.problems}>
            {interrupted && <InterruptionBanner interruption={interruption} />}
            {warnings.map(warning => (
              <WarningBanner key={warning} warning={warning} />
            ))}
          </Column>
        )}
      </Column>
    </CardList>
  );
}

const styles = StyleSheet.create({problems: {paddingBottom: SPACE.md}});
