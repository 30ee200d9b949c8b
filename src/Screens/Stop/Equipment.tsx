import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList, IconRow, SectionTitle, Text} from '../../Components';
import type {Stop} from '../../domain/stop';

export function Equipment({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle
        title={t('stop.equipment')}
        trailing={
          <Text variant="detail" color="muted">
            {t('stop.order', {reference: stop.orderRef})}
          </Text>
        }
      />
      <CardList>
        {stop.items.map(({id, name, serial, quantity}) => (
          <IconRow
            key={id}
            icon="cube-outline"
            title={name}
            detail={
              serial === null ? (
                t('stop.noSerial')
              ) : (
                <>
                  {t('stop.serial')}{' '}
                  <Text variant="mono" color="muted">
                    {serial}
                  </Text>
                </>
              )
            }
            trailing={<Text variant="strong">× {quantity}</Text>}
          />
        ))}
      </CardList>
    </>
  );
}
