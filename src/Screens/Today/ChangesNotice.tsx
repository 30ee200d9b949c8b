import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {useAction, useAppSelector, useWorkspace} from '../../hooks';

const SHOWN_AT_FIRST = 4;

/** What dispatch did to the routes on this phone, until the driver has seen all of it. */
export function ChangesNotice(): ReactElement | null {
  const {t} = useTranslation();
  const changes = useAppSelector(state => state.changes);
  const dismiss = useAction(useWorkspace().day.dismissChanges);
  const [expanded, setExpanded] = useState(false);
  if (changes.length === 0) {
    return null;
  }
  const shown = expanded ? changes : changes.slice(0, SHOWN_AT_FIRST);
  const lines = shown.map(({kind, recipientName: name}) =>
    t(`day.changes.kind.${kind}`, {name}),
  );
  return (
    <Banner
      tone="info"
      icon="swap-vertical"
      title={t('day.changes.title')}
      text={lines.join('\n')}
      action={
        shown.length < changes.length
          ? {
              label: t('day.changes.showAll', {total: changes.length}),
              onPress: () => setExpanded(true),
            }
          : {label: t('day.changes.dismiss'), onPress: dismiss.run}
      }
    />
  );
}
