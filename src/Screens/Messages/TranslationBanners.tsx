import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import type {TranslationProblem} from '../../services/messages/types';

export function TranslationNotice(): ReactElement {
  const {t} = useTranslation();
  return <Banner announce text={t('messages.translation.notice')} />;
}

export function TranslationFailure({
  problem,
}: {
  problem: TranslationProblem | null;
}): ReactElement | null {
  const {t} = useTranslation(undefined, {keyPrefix: 'messages.translation'});
  return (
    problem && (
      <Banner
        tone="danger"
        text={`${t('unavailable')} ${t(`problems.${problem}`)}`}
      />
    )
  );
}
