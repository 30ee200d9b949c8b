import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {
  Column,
  FieldError,
  Icon,
  IconButton,
  Row,
  Text,
  TextField,
} from '../../Components';
import {SIZE} from '../../constant/tokens';
import {LIMITS} from '../../domain/limits';
import {useAction, useAppSelector, useWorkspace} from '../../hooks';
import {wordingOf, type Composition} from './composition';
import {QuickReplies} from './QuickReplies';
import {TranslationBar} from './TranslationBar';

const COUNT_FROM = 0.9 * LIMITS.message;

interface Props {
  threadId: string;
  composition: Composition;
  onChange(composition: Composition): void;
  /** The message is saved, or the edit was cancelled. */
  onFinish(): void;
}

function EditingBar({
  untranslated,
  onCancel,
}: {
  untranslated: boolean;
  onCancel(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row>
      <Icon name="pencil" color="link" />
      <Column grow>
        <Text variant="strong">{t('messages.editing')}</Text>
        {untranslated && (
          <Text variant="caption" color="muted">
            {t('messages.translation.outdated')}
          </Text>
        )}
      </Column>
      <IconButton
        icon="close"
        label={t('messages.cancelEdit')}
        onPress={onCancel}
      />
    </Row>
  );
}

function LengthNote({length}: {length: number}): ReactElement | null {
  const {t} = useTranslation();
  if (length > LIMITS.message) {
    return (
      <FieldError
        message={t('common.tooLong', {count: length - LIMITS.message})}
      />
    );
  }
  return length < COUNT_FROM ? null : (
    <Text variant="caption" color="muted">
      {t('messages.count', {length, limit: LIMITS.message})}
    </Text>
  );
}

export function Composer({
  threadId,
  composition,
  onChange,
  onFinish,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {messages} = useWorkspace();
  const translates = useAppSelector(
    state => state.profile.organization.features.translation,
  );
  const field = useRef<TextInput>(null);
  const {messageId, text, language} = composition;
  const wording = wordingOf(composition);
  const {length} = text.trim();
  const valid = length > 0 && length <= LIMITS.message;
  const setText = (typed: string): void =>
    onChange({...composition, text: typed});

  const submit = useAction(async () => {
    await (messageId
      ? messages.edit(messageId, wording)
      : messages.send(threadId, wording));
    onFinish();
  });

  useEffect(() => {
    if (messageId) {
      field.current?.focus();
    }
  }, [messageId]);

  return (
    <>
      {messageId !== null && (
        <EditingBar
          untranslated={translates && language !== null && !wording.translation}
          onCancel={onFinish}
        />
      )}
      {text === '' && messageId === null ? (
        <QuickReplies onChoose={setText} />
      ) : (
        translates && (
          <TranslationBar
            key={messageId}
            composition={composition}
            valid={valid}
            onChange={onChange}
          />
        )
      )}
      <LengthNote length={length} />
      <Row gap="md" style={styles.entry}>
        <Column grow>
          <TextField
            ref={field}
            hideLabel
            multiline
            label={t('messages.field')}
            value={text}
            onChangeText={setText}
            style={styles.field}
          />
        </Column>
        <View style={styles.send}>
          <IconButton
            variant="primary"
            icon={messageId ? 'checkmark' : 'send'}
            label={t(messageId ? 'messages.saveEdit' : 'messages.send')}
            disabled={!valid}
            onPress={submit.run}
          />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  entry: {alignItems: 'flex-end'},
  field: {
    minHeight: SIZE.field,
    maxHeight: 2 * SIZE.mainAction,
    paddingVertical: 15,
    borderRadius: SIZE.field / 2,
  },
  send: {height: SIZE.field, justifyContent: 'center'},
});
