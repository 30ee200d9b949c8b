import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Speaks `text` when it appears or changes. On a phone, `role="alert"` alone says nothing. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
