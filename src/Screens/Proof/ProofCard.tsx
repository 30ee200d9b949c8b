import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, SectionTitle} from '../../Components';
import {useAppSelector} from '../../hooks';
import {selectStop} from '../../redux/selectors';
import {wordingFor} from './describeItem';
import {SendingChip} from './SendingChip';

/** Shows nothing for a stop that has no proof. */
export function ProofCard({stopId}: {stopId: string}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stop = useAppSelector(state => selectStop(state, stopId));
  const progress = useAppSelector(state => state.proof.progress[stopId]);
  const completionId = stop?.completionId ?? progress?.completionId;
  if (!stop || !completionId) {
    return null;
  }
  return (
    <Card>
      <SectionTitle
        title={
          stop.completionId
            ? t('proof.sent.title', wordingFor(stop.taskType))
            : t('proof.sent.earlier')
        }
        trailing={
          <SendingChip
            progress={
              progress?.completionId === completionId ? progress : undefined
            }
          />
        }
      />
      <Button
        variant="tonal"
        icon="document-text"
        label={t('proof.sent.view')}
        onPress={() => navigation.navigate('Proof', {completionId})}
      />
    </Card>
  );
}
