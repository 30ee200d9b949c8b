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
import {PING_RETENTION} from '../../domain/location';
import {DAY} from '../../domain/time';
import {useAction, useAppSelector, useRoom, useWorkspace} from '../../hooks';
import type {ScreenProps} from '../../Navigations/params';

const POINTS = [
  {topic: 'what', icon: 'navigate'},
  {topic: 'who', icon: 'people'},
  {topic: 'when', icon: 'time'},
  {topic: 'choice', icon: 'toggle'},
] as const;

/** On a shorter screen the buttons follow the text, so that nobody agrees to what they have not seen. */
const FULL_HEIGHT = 840;

/** What is sent, to whom and when. It comes before any of the system's prompts. */
export function ConsentScreen({
  navigation,
}: ScreenProps<'Consent'>): ReactElement {
  const {t} = useTranslation();
  const {tracking} = useWorkspace();
  const organization = useAppSelector(state => state.profile.organization.name);
  const fits = useRoom().height >= FULL_HEIGHT;

  function leave(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const agree = useAction(() => tracking.agree().then(leave));
  const answers = (
    <Column gap="sm">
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
    </Column>
  );

  return (
    <Screen back reading footer={fits && answers}>
      <Column gap="lg">
        {fits && <IconDisc icon="location" tone="info" size="lg" />}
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
            detail={t(`sharing.consent.${topic}.body`, {
              organization,
              days: PING_RETENTION / DAY,
            })}
          />
        ))}
      </Column>
      {!fits && answers}
    </Screen>
  );
}
