import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Column,
  KeyboardRoom,
  Mark,
  ScrollArea,
  Text,
  useToastFloor,
} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant/tokens';
import {themedStyles, useRoom} from '../../hooks';

interface Props {
  title: string;
  children: ReactNode;
}

/** The mark on navy, above a form. The mark gives way to the keyboard. */
export function HeroLayout({title, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {narrow} = useRoom();
  const onLayout = useToastFloor();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <KeyboardRoom style={[styles.screen, {paddingTop: top}]}>
      <StatusBar barStyle="light-content" />
      <Column grow onLayout={onLayout}>
        <ScrollArea
          bounces={false}
          clearance={2 * SIZE.mainAction}
          contentContainerStyle={styles.content}>
          <View style={styles.hero}>
            <Mark />
            <Text
              variant="brand"
              color="onPrimary"

              style={styles.name}>
              {t('common.appName')}
            </Text>
            {!narrow && (
              <Text color="onPrimaryMuted">{t('signIn.tagline')}</Text>
            )}
          </View>
          <View style={[styles.form, {paddingBottom: bottom + SPACE.lg}]}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </View>
        </ScrollArea>
      </Column>
    </KeyboardRoom>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.navy},
  content: {flexGrow: 1},
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    padding: SPACE.xl,
    paddingBottom: SPACE.xxl,
  },
  name: {marginTop: SPACE.md},
  form: {
    flexGrow: 2,
    gap: SPACE.md,
    padding: SPACE.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
}));
