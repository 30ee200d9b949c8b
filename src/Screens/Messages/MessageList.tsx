import {
  memo,
  useEffect,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Banner, Button, Spinner} from '../../Components';
import {SIZE, SPACE} from '../../constant/tokens';
import {useDependencies, useSignal, useWorkspace} from '../../hooks';
import type {Conversation, MessageView} from '../../services/messages/types';
import {MessageRow, type MessageActions} from './MessageRow';
import {useDayName} from './useDayName';
import {useEarlier} from './useEarlier';

/** Within this distance of the newest message, the list follows new ones. */
const NEAR_LATEST = 2 * SIZE.target;
const KEEP_PLACE = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_LATEST,
};

interface Props extends MessageActions {
  conversation: Conversation;
  unread: number;
  listRef: RefObject<FlatList<MessageView> | null>;
}

function MessageListView({
  conversation: {messages, hasEarlier},
  unread,
  listRef,
  ...actions
}: Props): ReactElement {
  const {t} = useTranslation();
  const {markRead} = useWorkspace().messages;
  const dayName = useDayName();
  const earlier = useEarlier();
  const animated = !useReducedMotion();
  const [atLatest, setAtLatest] = useState(true);
  const [firstUnreadId] = useState(
    () => messages.filter(({delivery}) => delivery === null)[unread - 1]?.id,
  );
  const isAnswered = (index: number): boolean =>
    messages.slice(0, index).some(({delivery}) => delivery !== null);
  const seen =
    useSignal(useDependencies().ports.visibility) === 'active' && atLatest;

  useEffect(() => {
    if (seen && unread > 0) {
      // If it cannot be saved, the thread stays unread.
      markRead().catch(() => undefined);
    }
  }, [markRead, seen, unread, messages]);

  function renderMessage({
    item,
    index,
  }: {
    item: MessageView;
    index: number;
  }): ReactElement {
    const before = messages[index + 1];
    const day = dayName(item.at);
    return (
      <MessageRow
        {...item}
        {...actions}
        day={before && dayName(before.at) === day ? null : day}
        firstUnread={item.id === firstUnreadId && !isAnswered(index)}
      />
    );
  }

  const top = earlier.failed ? (
    <Banner
      icon="cloud-offline"
      text={t('messages.earlierUnavailable')}
      action={{label: t('common.retry'), onPress: earlier.ask}}
    />
  ) : (
    <Spinner />
  );

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        role="list"
        aria-label={t('messages.title')}
        data={messages}
        renderItem={renderMessage}
        ListFooterComponent={
          hasEarlier ? (
            <View role="listitem" style={styles.top}>
              {top}
            </View>
          ) : null
        }
        // The banner changes the list's length, which would ask again without end.
        onEndReached={hasEarlier && !earlier.failed ? earlier.ask : undefined}
        onScroll={({nativeEvent}) =>
          setAtLatest(nativeEvent.contentOffset.y < NEAR_LATEST)
        }
        maintainVisibleContentPosition={KEEP_PLACE}
        // Otherwise Android cannot select a message's text.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!atLatest && (
        <View style={styles.jump}>
          <Button
            variant="tonal"
            icon="arrow-down"
            label={
              unread > 0
                ? t('messages.unread', {count: unread})
                : t('messages.latest')
            }
            onPress={() =>
              listRef.current?.scrollToOffset({offset: 0, animated})
            }
          />
        </View>
      )}
    </>
  );
}

/** Typing in the composer must not render the list again. */
export const MessageList = memo(MessageListView);

const styles = StyleSheet.create({
  // The list is upside down, so this starts a short thread under the header.
  content: {flexGrow: 1, justifyContent: 'flex-end'},
  top: {padding: SPACE.lg},
  jump: {position: 'absolute', bottom: SPACE.md, right: SPACE.lg},
});
