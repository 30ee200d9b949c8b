import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Text} from '../../Components';
import {SIZE} from '../../constant/tokens';
import {SECOND} from '../../domain/time';
import {useNow} from '../../hooks';
import type {Action} from '../../hooks/useAction';

/** A countdown that turns into the button at `at`. */
export function Resend({
  at,
  request,
}: {
  at: number;
  request: Action<[]>;
}): ReactElement {
  const {t} = useTranslation();
  const seconds = Math.ceil((at - useNow(SECOND)) / SECOND);
  return seconds > 0 ? (
    <View style={styles.waiting}>
      <Text color="muted" align="center">
        {t('signIn.code.resendIn', {seconds})}
      </Text>
    </View>
  ) : (
    <Button
      variant="plain"
      label={t('signIn.code.resend')}
      busy={request.busy}
      onPress={request.run}
    />
  );
}

const styles = StyleSheet.create({
  waiting: {minHeight: SIZE.target, justifyContent: 'center'},
});
