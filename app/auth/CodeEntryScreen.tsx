import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasRefusalReason } from '../../domain/errors';
import { CODE_LENGTH, CODE_RESEND_DELAY_MS } from '../../domain/limits';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import { SECOND_MS } from '../../domain/time';
import { useCallable } from '../backend/useCallable';
import { useNow } from '../backend/useNow';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { FormScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';
import { getErrorText } from '../errors/getErrorText';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../ServicesContext';
import { CodeCells } from './components/CodeCells';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactNode {
  const { phone } = route.params;
  const { clock, session } = useServices();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => clock.getNow());
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - sentAt);
  const remainingSeconds = Math.ceil((CODE_RESEND_DELAY_MS - elapsedMs) / SECOND_MS);

  const codeRequest = useCallable('requestCode');
  const verification = useCallable('verifyCode');
  const signIn = useMutation({
    async mutationFn(enteredCode: string) {
      // A code works once, so a retry after it was accepted reuses its token.
      const { customToken } =
        verification.data ?? (await verification.mutateAsync({ phone, code: enteredCode }));
      await session.signIn(customToken);
    },
    onError(error) {
      if (!hasRefusalReason(error, 'unreachable')) setCode('');
    },
  });

  function changeCode(newCode: string): void {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    signIn.reset();
    if (newCode.length === CODE_LENGTH) signIn.mutate(newCode);
  }

  function resendCode(): void {
    setCode('');
    signIn.reset();
    codeRequest.mutate({ phone }, { onSuccess: () => setSentAt(clock.getNow()) });
  }

  return (
    <FormScreen
      title="Enter your code"
      footer={
        <Button
          label={hasRefusalReason(signIn.error, 'unreachable') ? 'Try again' : 'Confirm'}
          isBusy={signIn.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <ScrollBody>
        <View style={styles.recipient}>
          <AppText color="secondaryText" isCentered>
            We texted a {CODE_LENGTH}-digit code to
          </AppText>
          <AppText variant="title">{formatPhoneNumber(phone)}</AppText>
        </View>
        <CodeCells code={code} isInvalid={signIn.isError} onChangeCode={changeCode} />
        <ErrorText text={getErrorText(signIn.error ?? codeRequest.error)} />
        <Button
          label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
          variant="plain"
          isCompact
          isDisabled={remainingSeconds > 0}
          isBusy={codeRequest.isPending}
          onPress={resendCode}
        />
      </ScrollBody>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  recipient: { alignItems: 'center', gap: 2 },
});
