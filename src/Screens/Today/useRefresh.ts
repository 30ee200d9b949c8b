import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {showToast, useAction, useWorkspace} from '../../hooks';
import type {Action} from '../../hooks/useAction';

export function useRefresh(): Action<[]> {
  const {t} = useTranslation();
  const {day} = useWorkspace();
  return useAction(async () => {
    if (await day.refresh()) {
      AccessibilityInfo.announceForAccessibility(t('day.refreshed'));
    } else {
      showToast(t('day.refreshFailed'), 'warning');
    }
  });
}
