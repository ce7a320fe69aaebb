import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../errors/getErrorText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { IconTile, type IconName } from '../Icon';
import { DialogFrame } from './frames';

export const CONFIRMATION_MUTATION_KEY = ['confirmation'];

export interface Confirmation {
  icon: IconName;
  title: string;
  /** One sentence on the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If it rejects, the dialog stays open and shows the error. */
  onConfirm: () => unknown;
}

export function ConfirmationDialog(props: Confirmation & { onClose: () => void }): ReactNode {
  const { icon, title, message, confirmLabel, cancelLabel, isDestructive, onClose } = props;
  const confirmation = useMutation({
    mutationKey: CONFIRMATION_MUTATION_KEY,
    mutationFn: async () => props.onConfirm(),
  });
  return (
    <DialogFrame>
      <View style={styles.summary}>
        <IconTile name={icon} tone={isDestructive ? 'error' : 'info'} size={60} />
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      <ErrorText text={getErrorText(confirmation.error)} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate(undefined, { onSuccess: onClose })}
      />
      <Button
        label={cancelLabel ?? 'Cancel'}
        variant="plain"
        isCompact
        isDisabled={confirmation.isPending}
        onPress={onClose}
      />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: 10, marginBottom: 12 } });
