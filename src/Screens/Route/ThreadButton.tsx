import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../Components';
import {RADIUS, SPACE} from '../../constant/tokens';
import {themedStyles, useAppSelector} from '../../hooks';

/** Opens a route's thread. It has its own unread mark, as the route covers the tab bar. */
export function ThreadButton({threadId}: {threadId: string}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useAppSelector(
    state =>
      state.messages.threads.find(({id}) => id === threadId)?.unread ?? 0,
  );
  return (
    <>
      <IconButton
        icon="chatbubble-outline"
        label={
          count > 0 ? t('common.tabs.unread', {count}) : t('day.route.message')
        }
        onPress={() => navigation.navigate('Thread', {threadId})}
      />
      {count > 0 && <View style={styles.dot} />}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  dot: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: SPACE.md,
    height: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
