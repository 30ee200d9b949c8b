import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  ChoiceChips,
  Column,
  FieldError,
  Row,
  Text,
  TextField,
} from '../../Components';
import {SPACE} from '../../constant/tokens';
import {itemCondition, shortReason} from '../../domain/completion';
import {wordingFor} from '../Proof/describeItem';
import {useItem, type ItemProps} from './useItem';
import type {SectionProps} from './useProblems';

interface QuestionProps {
  text: string;
  /** Takes the question's place. */
  error: string | null;
  children: ReactNode;
}

function Question({text, error, children}: QuestionProps): ReactElement {
  return (
    <Column gap="xs" style={styles.question}>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="notice">{text}</Text>
      )}
      {children}
    </Column>
  );
}

/** What the driver has yet to say about an item, beyond checking it off. */
export function ItemQuestions({
  draft,
  item,
  problems,
}: SectionProps & ItemProps): ReactElement | null {
  const {t} = useTranslation();
  const {answer, change} = useItem({draft, item});
  const {taskType} = draft.visit.stop;
  const wording = wordingFor(taskType);

  if (answer.quantity === null) {
    const ask = t('proof.items.ask', wording);
    return problems.has('unanswered', item.id) ? (
      <Question text={ask} error={ask}>
        <Row wrap>
          <Button
            grow
            variant="tonal"
            label={t('proof.items.done', wording)}
            onPress={() => change({quantity: item.quantity})}
          />
          <Button
            grow
            variant="tonal"
            label={t('proof.items.notDone', wording)}
            onPress={() => change({quantity: 0})}
          />
        </Row>
      </Question>
    ) : null;
  }
  return (
    <>
      {answer.quantity < item.quantity && (
        <Question
          text={t('proof.items.why')}
          error={problems.message('shortReason', item.id)}>
          <ChoiceChips
            label={t('proof.items.why')}
            options={shortReason.options.map(value => ({
              value,
              label: t(`proof.shortReasons.${value}`),
            }))}
            selected={answer.shortReason}
            onSelect={reason => change({shortReason: reason})}
          />
          {answer.shortReason === 'other' && (
            <TextField
              hideLabel
              label={t('proof.items.whatHappened')}
              value={answer.shortNote}
              error={problems.message('shortNote', item.id)}
              onChangeText={shortNote => change({shortNote})}
            />
          )}
        </Question>
      )}
      {taskType === 'pickup' && answer.quantity > 0 && (
        <Question
          text={t('proof.items.askCondition')}
          error={problems.message('condition', item.id)}>
          <ChoiceChips
            label={t('proof.items.askCondition')}
            options={itemCondition.options.map(value => ({
              value,
              label: t(`proof.conditions.${value}`),
            }))}
            selected={answer.condition}
            onSelect={condition => change({condition})}
          />
        </Question>
      )}
    </>
  );
}

const styles = StyleSheet.create({question: {paddingBottom: SPACE.md}});
