import {useMemo, type ReactElement} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../Components';
import {findSigningProblems} from '../../domain/draft/problems';
import {useAppSelector, useLanguage} from '../../hooks';
import {createI18n} from '../../i18n';
import type {ScreenProps} from '../../Navigations/params';
import {SigningForm} from './SigningForm';

function OrderChanged(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen back>
      <EmptyState
        icon="swap-horizontal"
        tone="warning"
        title={t('proof.signing.changed')}
        message={t('proof.signing.handBack')}
      />
    </Screen>
  );
}

/** The view that is handed over. All of it is in the signer's language, whatever the driver's. */
export function SigningScreen({route}: ScreenProps<'Signing'>): ReactElement {
  const draft = useAppSelector(
    state => state.proof.drafts[route.params.stopId]?.draft,
  );
  const driverLanguage = useLanguage();
  const language = draft?.form.language ?? driverLanguage;
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      {draft && findSigningProblems(draft).length === 0 ? (
        <SigningForm key={language} draft={draft} />
      ) : (
        <OrderChanged />
      )}
    </I18nextProvider>
  );
}
