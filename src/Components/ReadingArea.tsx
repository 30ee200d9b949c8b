import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {SIZE, SPACE} from '../constant/tokens';
import {themedStyles} from '../hooks';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** For words that someone agrees to. While any lie below the fold, a button says so and turns the page. */
export function ReadingArea({
  inset,
  ...props
}: ScrollViewProps & {inset: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const animated = !useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  const [sizes] = useState({offset: 0, page: 0, content: 0});
  const [more, setMore] = useState(false);

  function measured(change: Partial<typeof sizes>): void {
    const {offset, page, content} = Object.assign(sizes, change);
    setMore(page > 0 && content - offset - page > SPACE.lg);
  }

  /** Goes on from the lines that the button was covering. */
  function turnPage(): void {
    const step = sizes.page - SIZE.target - inset - SPACE.xl;
    scroll.current?.scrollTo({y: sizes.offset + step, animated});
  }

  return (
    <>
      <ScrollView
        {...props}
        ref={scroll}
        tabIndex={0}
        onLayout={event => measured({page: event.nativeEvent.layout.height})}
        onContentSizeChange={(_, content) => measured({content})}
        onScroll={event =>
          measured({offset: event.nativeEvent.contentOffset.y})
        }
      />
      {more && (
        <Touchable
          role="button"
          onPress={turnPage}
          style={[
            styles.more,
            {minHeight: SIZE.target + inset, paddingBottom: inset},
          ]}>
          <Icon name="arrow-down" color="info" />
          <Text capped variant="strong" color="info">
            {t('common.readOn')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  more: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    backgroundColor: colors.infoFill,
  },
}));
