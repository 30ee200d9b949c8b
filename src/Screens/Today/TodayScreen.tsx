import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {
  Avatar,
  Banner,
  IconButton,
  OfflineBanner,
  Screen,
} from '../../Components';
import {MINUTE} from '../../domain/time';
import {useAppSelector, useNow, usePalette} from '../../hooks';
import {partOfDay} from '../../lib/timeFormat';
import {SignedDraftsNotice} from '../Proof/SignedDraftsNotice';
import {SharingNotice} from '../Sharing/SharingNotice';
import {Agenda} from './Agenda';
import {ChangesNotice} from './ChangesNotice';
import {useRefresh} from './useRefresh';

export function TodayScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = usePalette();
  const {driver, organization} = useAppSelector(state => state.profile);
  const [name] = driver.displayName.trim().split(/[\s,]+/);
  const incomplete = useAppSelector(state => state.day.incomplete);
  const now = useNow(MINUTE);
  // Apart, so that only the control that was used spins.
  const pull = useRefresh();
  const button = useRefresh();
  return (
    <Screen
      title={t(`day.greeting.${partOfDay(now)}`, {name})}
      subtitle={organization.name}
      leading={<Avatar name={driver.displayName} />}
      action={
        <IconButton
          icon="refresh"
          label={t('day.refresh')}
          busy={button.busy}
          onPress={button.run}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={pull.busy}
          onRefresh={pull.run}
          tintColor={colors.link}
          colors={[colors.link]}
          progressBackgroundColor={colors.card}
        />
      }>
      <OfflineBanner />
      {incomplete && <Banner tone="danger" text={t('day.incomplete')} />}
      <SignedDraftsNotice />
      <ChangesNotice />
      <SharingNotice />
      <Agenda />
    </Screen>
  );
}
