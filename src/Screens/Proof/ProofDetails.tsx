import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Card, Column, Row, SectionTitle, Text} from '../../Components';
import type {Completion} from '../../domain/completion';
import {useAppSelector, useTimeFormat, useWorkspace} from '../../hooks';
import {PhotoTile} from './PhotoTile';
import {SendingChip} from './SendingChip';
import {SignaturePicture} from './SignaturePicture';
import {SignedOrder, Statement} from './SignedTerms';
import {SignerLine} from './SignerLine';

export function ProofDetails({
  completion,
}: {
  completion: Completion;
}): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const {sync} = useWorkspace();
  const {id, stopId, record, signature, photos, note, sha256} = completion;
  const latest = useAppSelector(state => state.proof.progress[stopId]);
  const progress = latest?.completionId === id ? latest : undefined;
  return (
    <>
      <Row>
        <SendingChip progress={progress} />
      </Row>
      {progress?.state === 'waiting' && (
        <Text variant="detail" color="muted">
          {t('proof.sent.waitingHelp')}
        </Text>
      )}
      {progress?.state === 'failed' && (
        <Banner
          tone="danger"
          text={t('proof.sent.failedHelp')}
          action={{label: t('common.retry'), onPress: sync.syncNow}}
        />
      )}
      <Statement terms={record} />
      <SignedOrder terms={record} date={record.localDate} />
      <Card>
        <SignaturePicture file={signature} record={record} />
        <Column>
          <SignerLine {...record.signer} />
          <Text variant="detail" color="muted">
            {t('proof.sent.signedOn', {
              date: format.date(record.signedAt),
              time: format.time(record.signedAt),
            })}
          </Text>
        </Column>
      </Card>
      {photos.length > 0 && (
        <>
          <SectionTitle title={t('proof.photos.title')} />
          <Row wrap gap="md">
            {photos.map((photo, index) => (
              <PhotoTile key={photo.id} photo={photo} number={index + 1} />
            ))}
          </Row>
        </>
      )}
      {note !== null && (
        <Card>
          <SectionTitle title={t('proof.sent.note')} />
          <Text>{note}</Text>
        </Card>
      )}
      <Column>
        <Text variant="label" color="muted">
          {t('proof.sent.fingerprint')}
        </Text>
        <Text variant="mono" color="muted">
          {sha256}
        </Text>
      </Column>
    </>
  );
}
