import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode, RefObject} from 'react';
import {View, type ScrollView, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE, SPACE} from '../constant/tokens';
import {themedStyles, useRoom, useSignal} from '../hooks';
import {Header, type HeaderProps} from './Header';
import {KeyboardRoom} from './KeyboardRoom';
import {Column} from './Layout';
import {overlaysClosed} from './overlayTurns';
import {ReadingArea} from './ReadingArea';
import {ScrollArea} from './ScrollArea';
import {TapGuard} from './TapGuard';
import {useToastFloor} from './toastFloor';

interface Props extends HeaderProps, Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  /** Pinned under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** Change it when the footer's buttons change, so that a double tap cannot reach the new ones. */
  footerKey?: string;
  /** False for content that scrolls by itself, which then also gets no gutter. */
  scroll?: boolean;
  /** For words that someone agrees to: says when more of them lie below. */
  reading?: boolean;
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
  reading,
  refreshControl,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar keeps clear of the home bar.
  const homeBar = header.back ? insets.bottom : 0;
  const inset = footer ? 0 : homeBar;
  const onLayout = useToastFloor();
  const {short} = useRoom();
  // Pinned as well as the footer, the header would leave a slit for the content.
  const headerScrolls = short && scroll;
  const area = {
    refreshControl,
    contentContainerStyle: [styles.content, {paddingBottom: SPACE.lg + inset}],
    children: (
      <>
        {headerScrolls && (
          <View style={styles.header}>
            <Header {...header} />
          </View>
        )}
        {children}
      </>
    ),
  };
  const scrolling = reading ? (
    <ReadingArea {...area} inset={inset} />
  ) : (
    <ScrollArea {...area} ref={scrollRef} />
  );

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
      {!headerScrolls && <Header {...header} lines={short ? 1 : 2} />}
      <Column grow onLayout={onLayout}>
        {scroll ? scrolling : children}
      </Column>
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
  header: {
    marginHorizontal: -SPACE.lg,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
  },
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
