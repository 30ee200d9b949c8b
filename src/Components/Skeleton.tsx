import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS, SIZE, SPACE} from '../constant/tokens';
import {themedStyles} from '../hooks';
import {Card} from './Card';
import {Column, Row} from './Layout';

/** Grey cards in the place of a list that is loading. */
export function Skeleton({rows = 3}: {rows?: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}>
      {Array.from({length: rows}, (_, row) => (
        <Card key={row}>
          <Row gap="md">
            <View style={[styles.bone, styles.tile]} />
            <Column grow gap="sm">
              <View style={[styles.bone, styles.title]} />
              <View style={[styles.bone, styles.detail]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  bone: {borderRadius: RADIUS.control, backgroundColor: colors.fill},
  tile: {width: SIZE.field, height: SIZE.field},
  title: {width: '55%', height: SPACE.lg},
  detail: {width: '80%', height: SPACE.md},
}));
