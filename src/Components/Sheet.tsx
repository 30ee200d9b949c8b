import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACE} from '../constant/tokens';
import {themedStyles, useRoom} from '../hooks';
import {Header} from './Header';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {ScrollArea} from './ScrollArea';

interface Props {
  visible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  // In large type, pinned buttons and the keyboard would leave no room for a field.
  const pinned = !useRoom().narrow;
  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <View style={[styles.above, {minHeight: top + SPACE.lg}]} />
      <View style={[styles.sheet, {paddingBottom: bottom + SPACE.md}]}>
        <Header
          compact
          title={title}
          action={
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          }
        />
        <ScrollArea contentContainerStyle={styles.content}>
          {children}
          {!pinned && footer}
        </ScrollArea>
        {pinned && footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  above: {flexGrow: 1, pointerEvents: 'none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  footer: {gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md},
}));
