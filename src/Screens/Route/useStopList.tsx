import type {ReactElement} from 'react';
import type {FlatListProps} from 'react-native';
import {Column, Divider, OfflineBanner} from '../../Components';
import {SPACE} from '../../constant/tokens';
import {usePalette} from '../../hooks';
import {ChangesNotice} from '../Today/ChangesNotice';
import {StopRow} from './StopRow';

function Notices(): ReactElement {
  return (
    <Column gap="sm">
      <OfflineBanner />
      <ChangesNotice />
    </Column>
  );
}

/** The list holds ids alone and each row reads its own stop, so a change draws one row again. */
const ROWS = {
  keyExtractor: stopId => stopId,
  renderItem: ({item}) => <StopRow stopId={item} />,
  ItemSeparatorComponent: Divider,
  ListHeaderComponent: Notices,
  contentContainerStyle: {paddingHorizontal: SPACE.lg},
  windowSize: 7,
} satisfies Partial<FlatListProps<string>>;

export type StopList = typeof ROWS &
  Pick<FlatListProps<string>, 'data' | 'style'>;

/** A route's stops, as the props of a list in a sheet or on its own. */
export function useStopList(stopIds: string[]): StopList {
  const {colors} = usePalette();
  return {...ROWS, data: stopIds, style: {backgroundColor: colors.card}};
}
