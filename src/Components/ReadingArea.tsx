import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {SIZE, SPACE} from '../constant/tokens';
import {StatusChip} from './StatusChip';
import {Touchable} from './Touchable';

/** For words that someone agrees to. While any lie below the fold, a button says so and turns the page. */
export function ReadingArea(props: ScrollViewProps): ReactElement {
  const {t} = useTranslation();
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
    const step = sizes.page - SIZE.target - SPACE.lg;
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
        <Touchable role="button" onPress={turnPage} style={styles.more}>
          <StatusChip
            roomy
            tone="info"
            icon="arrow-down"
            label={t('common.readOn')}
          />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: {position: 'absolute', bottom: 0, alignSelf: 'center'},
});
