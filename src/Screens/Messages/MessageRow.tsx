import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Column,
  Divider,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../Components';
import {SPACE} from '../../constant/tokens';
import {useAction, useWorkspace} from '../../hooks';
import type {MessageView} from '../../services/messages/types';
import {Bubble} from './Bubble';

/** Enough of a message to tell its button from the next one's. */
const NAMED_CHARACTERS = 40;

export interface MessageActions {
  /** An edit is under way, and starting another would discard its text. */
  editing: boolean;
  onEdit(message: MessageView): void;
  /** Left out when the organization has no translation. */
  onTranslate?(message: MessageView): void;
}

interface Props extends MessageView, MessageActions {
  /** Set on the first message of a day. */
  day: string | null;
  firstUnread: boolean;
}

function NotSent({actionId}: {actionId: string}): ReactElement {
  const {t} = useTranslation();
  const {sync} = useWorkspace();
  const retry = useAction(() => sync.retry(actionId));
  return (
    <Banner
      tone="danger"
      text={t('messages.notSent')}
      action={{label: t('common.retry'), onPress: retry.run}}
    />
  );
}

function UnreadLine(): ReactElement {
  const {t} = useTranslation();
  const line = (
    <Column grow>
      <Divider />
    </Column>
  );
  return (
    <Row>
      {line}
      <Text variant="label" color="link">
        {t('messages.newMessages')}
      </Text>
      {line}
    </Row>
  );
}

/** Takes the message as plain values, so that a row renders again only when its own message changes. */
export const MessageRow = memo(
  ({
    day,
    firstUnread,
    editing,
    onEdit,
    onTranslate,
    ...message
  }: Props): ReactElement => {
    const {t} = useTranslation();
    const own = message.delivery !== null;
    const onPress = own ? onEdit : onTranslate;
    const text = Array.from(message.text).slice(0, NAMED_CHARACTERS).join('');
    return (
      <Column role="listitem" gap="sm" style={styles.item}>
        {day !== null && (
          <Text role="heading" variant="detail" color="muted" align="center">
            {day}
          </Text>
        )}
        {firstUnread && <UnreadLine />}
        <Row gap="none" style={[own && styles.own, !onPress && styles.alone]}>
          <Bubble {...message} />
          {onPress && (
            <Touchable
              role="button"
              aria-label={t(
                own ? 'messages.edit' : 'messages.translation.received',
                {text},
              )}
              disabled={own && editing}
              onPress={() => onPress(message)}
              style={styles.action}>
              <Icon name={own ? 'create-outline' : 'language'} color="border" />
            </Touchable>
          )}
        </Row>
        {message.failedActionId !== null && (
          <NotSent actionId={message.failedActionId} />
        )}
      </Column>
    );
  },
);

const styles = StyleSheet.create({
  item: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md},
  own: {flexDirection: 'row-reverse'},
  alone: {paddingRight: SPACE.xxl},
  action: {alignItems: 'center'},
});
