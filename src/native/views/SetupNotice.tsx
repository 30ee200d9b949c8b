import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {EmptyState} from '../../Components';
import {themedStyles} from '../../hooks';
import {createI18n, pickLanguage} from '../../i18n';
import {appInfo} from '../appInfo';

/** Shown in place of the app when it was built with faulty settings. */
export function SetupNotice({names}: {names: string[]}): ReactElement {
  const styles = useStyles();
  const {t} = createI18n(pickLanguage(appInfo.languages()));
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common.setup.title')}
        message={t('common.setup.message', {names: names.join(', ')})}
      />
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {backgroundColor: colors.background},
  content: {flexGrow: 1},
}));
