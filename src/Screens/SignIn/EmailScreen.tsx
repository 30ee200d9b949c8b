import type {StackScreenProps} from '@react-navigation/stack';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Text, TextField} from '../../Components';
import {emailInput} from '../../domain/signIn';
import {useSession, useSignal} from '../../hooks';
import type {SignedOutParams} from '../../Navigations/params';
import type {SignInProblem} from '../../services/session/types';
import {HeroLayout} from './HeroLayout';
import {problemText} from './problemText';
import {useCodeRequest} from './useCodeRequest';

export function EmailScreen({
  navigation,
}: StackScreenProps<SignedOutParams, 'Email'>): ReactElement {
  const {t} = useTranslation();
  const session = useSignal(useSession().state);
  const ended = session.phase === 'signedOut' && session.ended;
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<SignInProblem | null>(null);
  const email = emailInput.safeParse(typed).data ?? '';
  const request = useCodeRequest(email, {
    onSent: resendAt => navigation.navigate('Code', {email, resendAt}),
    onProblem: setProblem,
  });
  const submit = (): unknown =>
    email ? request.run() : setProblem({reason: 'invalid_email'});

  return (
    <HeroLayout title={t('signIn.title')}>
      {ended && <Banner announce text={t(`signIn.ended.${ended}`)} />}
      <TextField
        label={t('signIn.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        error={problem && problemText(t, problem)}
        onChangeText={text => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={submit}
      />
      <Button
        label={t('signIn.continue')}
        busy={request.busy}
        onPress={submit}
      />
      <Text variant="detail" color="muted" align="center">
        {t('signIn.issued')}
      </Text>
    </HeroLayout>
  );
}
