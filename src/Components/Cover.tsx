import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {themedStyles, useDependencies, useSignal} from '../hooks';
import {Mark} from './Mark';

/** The mark on navy, over everything. */
export function Cover(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={[StyleSheet.absoluteFill, useStyles().cover]}>
      <Mark />
    </View>
  );
}

/** Keeps patient data out of the app switcher's snapshot. */
export function PrivacyCover(): ReactElement | null {
  return useSignal(useDependencies().ports.visibility) === 'active' ? null : (
    <Cover />
  );
}

const useStyles = themedStyles(colors => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
}));
