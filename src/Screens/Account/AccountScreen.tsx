import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Card,
  CardList,
  IconRow,
  LeadRow,
  Screen,
  Text,
} from '../../Components';
import {useAppSelector, useDependencies} from '../../hooks';
import {SharingCard} from '../Sharing/SharingCard';
import {PreferencesCard} from './PreferencesCard';
import {SignOutDialog} from './SignOutDialog';
import {SyncCard} from './SyncCard';

export function AccountScreen(): ReactElement {
  const {t} = useTranslation();
  const {version, build} = useDependencies().ports.appInfo;
  const {driver, organization} = useAppSelector(state => state.profile);
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title={t('account.title')}>
      <Card>
        <LeadRow lead={<Avatar name={driver.displayName} size="md" />}>
          <Text variant="heading">{driver.displayName}</Text>
          <Text variant="detail" color="muted">
            {organization.name}
          </Text>
        </LeadRow>
      </Card>
      <SharingCard />
      <SyncCard />
      <PreferencesCard />
      <CardList>
        <IconRow
          icon="log-out"
          tone="danger"
          title={t('account.signOut.action')}
          titleColor="danger"
          chevron={false}
          onPress={() => setLeaving(true)}
        />
      </CardList>
      <Text variant="detail" color="muted" align="center">
        {t('account.version', {version, build})}
      </Text>
      {leaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
