import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, type TextInput} from 'react-native';
import {Column, IconButton, Row, TextField} from '../../Components';
import {SIZE, SPACE, TYPE} from '../../constant/tokens';
import {LIMITS} from '../../domain/limits';
import {tidyText} from '../../domain/tidy';
import {useAction, useAppSelector, useWorkspace} from '../../hooks';
import {wordingOf, type Composition} from './composition';
import {EditingBar} from './EditingBar';
import {LengthNote} from './LengthNote';
import {QuickReplies} from './QuickReplies';
import {TranslationBar} from './TranslationBar';

interface Props {
  threadId: string;
  composition: Composition;
  onChange(composition: Composition): void;
  /** The message is saved, or the edit was cancelled. */
  onFinish(): void;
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
  const {messageId, text} = composition;
  // A translation that is not on show is never sent.
  const language = translates ? composition.language : null;
  const wording = wordingOf({...composition, language});
  const {length} = tidyText(text);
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
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.tools}
        contentContainerStyle={styles.toolsContent}>
        {messageId !== null && (
          <EditingBar
            untranslated={language !== null && !wording.translation}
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
      </ScrollView>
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
  // These give way, so that the keyboard never pushes the field off a small phone.
  tools: {flexGrow: 0, marginHorizontal: -SPACE.lg},
  toolsContent: {gap: SPACE.sm, paddingHorizontal: SPACE.lg},
  entry: {alignItems: 'flex-end'},
  field: {
    minHeight: SIZE.field,
    maxHeight: 2 * SIZE.mainAction,
    paddingVertical: (SIZE.field - TYPE.body.lineHeight) / 2,
    borderRadius: SIZE.field / 2,
  },
  send: {height: SIZE.field, justifyContent: 'center'},
});
