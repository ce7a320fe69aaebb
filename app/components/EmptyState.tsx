import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { IconTile, type IconName, type Tone } from './Icon';
import { getErrorText } from '../errors/getErrorText';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.empty}>
      <IconTile name={icon} tone={tone} size={84} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  error: Error;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle"
      tone="warning"
      title={title}
      message={getErrorText(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 20 },
  title: { marginTop: 10 },
  action: { marginTop: 14, minWidth: 180 },
});
