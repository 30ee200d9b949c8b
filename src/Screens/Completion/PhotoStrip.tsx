import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Column,
  Icon,
  Row,
  SectionTitle,
  Spinner,
  Text,
  Touchable,
} from '../../Components';
import {LIMITS} from '../../domain/limits';
import {photoOrigin, type PhotoOrigin} from '../../domain/media';
import {useAction, useWorkspace} from '../../hooks';
import type {PhotoProblem} from '../../services/proof/types';
import {PhotoTile} from '../Proof/PhotoTile';
import {useTileStyles} from '../Proof/useTileStyles';
import {DeniedNotice} from './DeniedNotice';
import type {SectionProps} from './useProblems';

const ICONS = {camera: 'camera', gallery: 'images'} as const;

interface Setback {
  problem: PhotoProblem;
  origin: PhotoOrigin;
}

function SetbackNotice({problem, origin}: Setback): ReactElement {
  const {t} = useTranslation();
  if (problem === 'denied') {
    return <DeniedNotice text={t(`proof.photos.denied.${origin}`)} />;
  }
  return (
    <Banner
      announce
      text={
        problem === 'unavailable'
          ? t(`proof.photos.unavailable.${origin}`)
          : t(`proof.photos.${problem}`, LIMITS)
      }
    />
  );
}

export function PhotoStrip({
  draft,
  problems,
  importing,
}: SectionProps & {importing: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useTileStyles();
  const {proof} = useWorkspace();
  const [setback, setSetback] = useState<Setback | null>(null);
  const {id: stopId, photoRequired} = draft.visit.stop;
  const add = useAction(async (origin: PhotoOrigin) => {
    const problem = await proof.addPhotos(stopId, origin);
    setSetback(problem && {problem, origin});
  });
  const remove = useAction(async (photoId: string) => {
    setSetback(null);
    await proof.removePhoto(stopId, photoId);
  });
  const lacking = problems.has('photo');
  const tally = t(
    photoRequired ? 'proof.photos.countRequired' : 'proof.photos.count',
    {taken: draft.photos.length, most: LIMITS.photos},
  );

  return (
    <Column gap="sm">
      <SectionTitle
        title={t('proof.photos.title')}
        trailing={
          <Text variant="detail" color={lacking ? 'danger' : 'muted'}>
            {tally}
          </Text>
        }
      />
      {setback && <SetbackNotice {...setback} />}
      <Row wrap gap="md">
        {photoOrigin.options.map(origin => (
          <Touchable
            key={origin}
            role="button"
            onPress={() => add.run(origin)}
            style={[styles.tile, styles.source, lacking && styles.invalid]}>
            <Icon name={ICONS[origin]} size="lg" color="info" />
            <Text variant="label" color="info">
              {t(`proof.photos.${origin}`)}
            </Text>
          </Touchable>
        ))}
        {draft.photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            onRemove={() => remove.run(photo.id)}
          />
        ))}
        {Array.from({length: importing}, (_, index) => (
          <Spinner
            key={index}
            label={t('proof.photos.adding')}
            style={styles.tile}
          />
        ))}
      </Row>
    </Column>
  );
}
