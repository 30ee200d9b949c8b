import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode, RefObject} from 'react';
import {View, type ScrollView, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE, SPACE} from '../constant/tokens';
import {themedStyles, useSignal} from '../hooks';
import {Header, type HeaderProps} from './Header';
import {KeyboardRoom} from './KeyboardRoom';
import {Column} from './Layout';
import {overlaysClosed} from './overlayTurns';
import {ScrollArea} from './ScrollArea';
import {TapGuard} from './TapGuard';

interface Props
  extends
    HeaderProps,
    Pick<ScrollViewProps, 'refreshControl' | 'scrollEnabled'> {
  children: ReactNode;
  /** Pinned under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** Change it when the footer's buttons change, so that a double tap cannot reach the new ones. */
  footerKey?: string;
  /** False for content that scrolls by itself, which then also gets no gutter. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}

/** Every screen's main action is in the same place, so it is guarded after any screen or sheet leads to it. */
function ArrivalGuard(): ReactElement {
  return <TapGuard key={`${useIsFocused()} ${useSignal(overlaysClosed)}`} />;
}

export function Screen({
  children,
  footer,
  footerKey,
  scroll = true,
  scrollRef,
  scrollEnabled,
  refreshControl,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar keeps clear of the home bar.
  const homeBar = header.back ? insets.bottom : 0;
  return (
    <KeyboardRoom
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <Header {...header} />
      {scroll ? (
        <ScrollArea
          ref={scrollRef}
          style={styles.body}
          scrollEnabled={scrollEnabled}
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: SPACE.lg + (footer ? 0 : homeBar)},
          ]}>
          {children}
        </ScrollArea>
      ) : (
        <Column grow>{children}</Column>
      )}
      {footer ? (
        <View style={[styles.footer, {paddingBottom: SPACE.md + homeBar}]}>
          {footer}
          <ArrivalGuard key={footerKey} />
        </View>
      ) : null}
    </KeyboardRoom>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  // It starts from no height, so that long content never squeezes the footer.
  body: {flex: 1},
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
  },
  footer: {
    flexShrink: 1,
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderTopWidth: SIZE.line,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
