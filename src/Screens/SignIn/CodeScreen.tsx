import type {StackScreenProps} from '@react-navigation/stack';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, FieldError, Text} from '../../Components';
import {CODE_LENGTH} from '../../domain/signIn';
import {showToast, useAction, useDependencies, useSession} from '../../hooks';
import type {SignedOutParams} from '../../Navigations/params';
import type {SignInProblem} from '../../services/session/types';
import {CodeBoxes} from './CodeBoxes';
import {HeroLayout} from './HeroLayout';
import {problemText} from './problemText';
import {readCode} from './readCode';
import {Resend} from './Resend';
import {useCodeRequest} from './useCodeRequest';

export function CodeScreen({
  navigation,
  route,
}: StackScreenProps<SignedOutParams, 'Code'>): ReactElement {
  const {email, resendAt} = route.params;
  const {t} = useTranslation();
  const session = useSession();
  const {haptics} = useDependencies().ports;
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<SignInProblem | null>(null);

  const resend = useCodeRequest(email, {
    onProblem: setProblem,
    onSent: next => {
      setCode('');
      navigation.setParams({resendAt: next});
      showToast(t('signIn.code.resent'), 'success');
    },
  });

  const submit = useAction(async (digits: string) => {
    const refusal: SignInProblem | null =
      digits.length === CODE_LENGTH
        ? await session.submitCode(email, digits)
        : {reason: 'invalid_code'};
    setProblem(refusal);
    if (refusal?.reason === 'wrong_code') {
      haptics.play('warning');
      setCode('');
    }
  });

  function change(typed: string): void {
    const digits = readCode(code, typed);
    setProblem(digits === null ? {reason: 'invalid_code'} : null);
    setCode(digits ?? code);
    if (digits?.length === CODE_LENGTH) {
      submit.run(digits);
    }
  }

  return (
    <HeroLayout title={t('signIn.code.title')}>
      <Text color="muted">{t('signIn.code.sentTo', {email})}</Text>
      <CodeBoxes
        code={code}
        invalid={problem !== null}
        onChangeText={change}
        onSubmitEditing={() => submit.run(code)}
      />
      <FieldError message={problem && problemText(t, problem)} />
      <Button
        label={t('signIn.title')}
        busy={submit.busy}
        onPress={() => submit.run(code)}
      />
      <Column>
        <Resend at={resendAt} request={resend} />
        <Button
          variant="plain"
          label={t('signIn.code.otherEmail')}
          onPress={() => navigation.popTo('Email')}
        />
      </Column>
    </HeroLayout>
  );
}
