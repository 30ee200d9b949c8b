import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from './toast';
import {useWorkspace} from './useWorkspace';

/** Like `useState`, for text that outlives the screen and a restart. It is `null` until read; setting `''` forgets it. */
export function useTypedText(
  key: string,
): [text: string | null, setText: (text: string) => void] {
  const {t} = useTranslation();
  const {typedText} = useWorkspace();
  const [held, setHeld] = useState<{key: string; text: string} | null>(null);

  useEffect(() => {
    let wanted = true;
    const adopt = (text: string): void => {
      if (wanted) {
        // Whatever was typed while the stored text was being read is newer.
        setHeld(typed => (typed?.key === key ? typed : {key, text}));
      }
    };
    typedText.load(key).then(adopt, () => adopt(''));
    return () => {
      wanted = false;
    };
  }, [typedText, key]);

  const setText = useCallback(
    (text: string): void => {
      setHeld({key, text});
      typedText
        .save(key, text)
        .catch(() => showToast(t('common.saveFailed'), 'danger'));
    },
    [typedText, key, t],
  );

  return [held?.key === key ? held.text : null, setText];
}
