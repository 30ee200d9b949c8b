import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, Column} from '../../Components';
import {SPACE} from '../../constant/tokens';
import {useAction, useDependencies} from '../../hooks';
import {useProblemTitle} from './useProblemTitle';
import {useSharing} from './useSharing';

/** What keeps dispatch from seeing the driver, and what to do about it. */
export function SharingProblems(): ReactElement | null {
  const {t} = useTranslation();
  const {permissions} = useDependencies().ports;
  const warnings = useSharing('warnings');
  const titleOf = useProblemTitle();
  const openSettings = useAction(
    permissions.openSettings,
    t('sharing.settingsFailed'),
  );
  if (warnings.length === 0) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.problems}>
      {warnings.map(warning => (
        <Banner
          key={warning}
          title={titleOf(warning)}
          text={t(`sharing.warning.${warning}.help`)}
        />
      ))}
      <Button
        variant="tonal"
        icon="settings"
        label={t('common.openSettings')}
        onPress={openSettings.run}
      />
    </Column>
  );
}

const styles = StyleSheet.create({problems: {paddingBottom: SPACE.md}});
