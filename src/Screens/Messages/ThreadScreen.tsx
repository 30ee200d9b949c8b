import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, type FlatList} from 'react-native';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  Screen,
  Skeleton,
} from '../../Components';
import {SPACE} from '../../constant/tokens';
import {useAppSelector, useLinks, useRoom, useWorkspace} from '../../hooks';
import type {ScreenProps} from '../../Navigations/params';
import type {MessageView, ThreadView} from '../../services/messages/types';
import {Composer} from './Composer';
import {editOf} from './composition';
import {MessageList} from './MessageList';
import {TranslateSheet} from './TranslateSheet';
import {useComposition} from './useComposition';
import {useDayName} from './useDayName';

/** `unknown` while the server has yet to say whether there are any. */
function NoMessages({
  unknown,
  online,
}: {
  unknown: boolean;
  online: boolean;
}): ReactElement {
  const {t} = useTranslation();
  return unknown && online ? (
    <View style={styles.gutter}>
      <Skeleton />
    </View>
  ) : (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState
        icon="chatbubbles"
        title={t(unknown ? 'messages.earlierUnavailable' : 'messages.none')}
        message={t('messages.noneHint')}
      />
    </ScrollView>
  );
}

function Thread({id, title, date, unread}: ThreadView): ReactElement {
  const {t} = useTranslation();
  const {messages} = useWorkspace();
  const {short} = useRoom();
  const links = useLinks();
  const dayName = useDayName();
  const {name, dispatchPhone, features} = useAppSelector(
    state => state.profile.organization,
  );
  const conversation = useAppSelector(state => state.messages.conversation);
  const online = useAppSelector(state => state.sync.online);
  const {composition, keep, finish} = useComposition(id);
  const [translating, setTranslating] = useState<MessageView | null>(null);
  const list = useRef<FlatList<MessageView>>(null);
  const edit = useCallback(
    (message: MessageView) => keep(editOf(message)),
    [keep],
  );

  useEffect(() => messages.open(id), [messages, id]);

  function finishComposing(): void {
    if (composition?.messageId === null) {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
    finish();
  }

  return (
    <Screen
      back
      scroll={false}
      title={title ?? t('messages.dispatch')}
      subtitle={date ? `${t('messages.dispatch')} · ${dayName(date)}` : name}
      action={
        dispatchPhone && (
          <IconButton
            icon="call-outline"
            label={t('messages.callDispatch')}
            onPress={() => links.call(dispatchPhone)}
          />
        )
      }
      footer={
        composition && (
          <Composer
            threadId={id}
            composition={composition}
            onChange={keep}
            onFinish={finishComposing}
          />
        )
      }>
      {!online && (
        <View style={styles.gutter}>
          <OfflineBanner brief={short} />
        </View>
      )}
      {conversation?.threadId === id &&
        (conversation.messages.length === 0 ? (
          <NoMessages unknown={conversation.hasEarlier} online={online} />
        ) : (
          <MessageList
            listRef={list}
            conversation={conversation}
            unread={unread}
            editing={Boolean(composition?.messageId)}
            onEdit={edit}
            onTranslate={features.translation ? setTranslating : undefined}
          />
        ))}
      {translating && (
        <TranslateSheet
          message={translating}
          onClose={() => setTranslating(null)}
        />
      )}
    </Screen>
  );
}

export function ThreadScreen({route}: ScreenProps<'Thread'>): ReactElement {
  const {t} = useTranslation();
  const thread = useAppSelector(state =>
    state.messages.threads.find(({id}) => id === route.params.threadId),
  );
  return thread ? (
    <Thread key={thread.id} {...thread} />
  ) : (
    <Screen back>
      <EmptyState
        icon="chatbubbles"
        title={t('messages.gone')}
        message={t('messages.goneHint')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm},
  fill: {flexGrow: 1},
});
