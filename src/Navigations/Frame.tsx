import {useMemo, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {PrivacyCover, ToastHost} from '../Components';
import {THEMES} from '../constant/palette';
import {PaletteContext} from '../context/contexts';
import {useDependencies} from '../hooks';
import {createI18n, pickLanguage} from '../i18n';
import {RecoveryBoundary} from '../Screens/Recovery/RecoveryBoundary';
import type {Preferences} from '../services/workspace/types';

interface Props {
  /** A language tag that comes before the phone's own. */
  locale?: string;
  appearance?: Preferences['appearance'];
  children: ReactNode;
}

/** What surrounds every screen, signed in or out. */
export function Frame({
  locale = '',
  appearance = 'system',
  children,
}: Props): ReactElement {
  const {appInfo} = useDependencies().ports;
  const language = pickLanguage([locale, ...appInfo.languages()]);
  const i18n = useMemo(() => createI18n(language), [language]);
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  return (
    <I18nextProvider i18n={i18n}>
      <PaletteContext value={dark ? THEMES.dark : THEMES.light}>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <RecoveryBoundary>{children}</RecoveryBoundary>
        <ToastHost />
        <PrivacyCover />
      </PaletteContext>
    </I18nextProvider>
  );
}
