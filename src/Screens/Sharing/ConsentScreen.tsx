import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  IconDisc,
  IconRow,
  Screen,
  Text,
} from '../../Components';
import {useAction, useAppSelector, useWorkspace} from '../../hooks';
import type {ScreenProps} from '../../Navigations/params';

const POINTS = [
  {topic: 'what', icon: 'navigate'},
  {topic: 'who', icon: 'people'},
  {topic: 'when', icon: 'time'},
  {topic: 'choice', icon: 'toggle'},
] as const;

/** What is sent, to whom and when. It comes before any of the system's prompts. */
export function ConsentScreen({
  navigation,
}: ScreenProps<'Consent'>): ReactElement {
  const {t} = useTranslation();
  const {tracking} = useWorkspace();
  const organization = useAppSelector(state => state.profile.organization.name);

  function leave(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const agree = useAction(() => tracking.agree().then(leave));

  return (
    <Screen
      back
      footer={
        <>
          <Button
            label={t('sharing.consent.agree')}
            busy={agree.busy}
            onPress={agree.run}
          />
          <Button
            variant="tonal"
            label={t('sharing.consent.decline')}
            disabled={agree.busy}
            onPress={leave}
          />
        </>
      }>
      <Column gap="lg">
        <IconDisc icon="location" tone="info" size="lg" />
        <Text role="heading" variant="title">
          {t('sharing.consent.title')}
        </Text>
      </Column>
      <Column>
        {POINTS.map(({topic, icon}) => (
          <IconRow
            key={topic}
            icon={icon}
            title={t(`sharing.consent.${topic}.title`)}
            detail={t(`sharing.consent.${topic}.body`, {organization})}
          />
        ))}
      </Column>
    </Screen>
  );
}
