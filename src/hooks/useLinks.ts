import {useTranslation} from 'react-i18next';
import type {Links} from '../services/ports/device';
import {useAction} from './useAction';
import {useDependencies} from './useDependencies';

type SafeLinks = {
  [Name in keyof Links]: (...args: Parameters<Links[Name]>) => void;
};

/** Opens the phone's dialler or maps app, and says so when there is none. */
export function useLinks(): SafeLinks {
  const {t} = useTranslation();
  const {links} = useDependencies().ports;
  return {
    call: useAction(links.call, t('common.cannotCall')).run,
    navigateTo: useAction(links.navigateTo, t('common.cannotNavigate')).run,
  };
}
