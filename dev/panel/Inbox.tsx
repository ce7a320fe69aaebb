import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PanelButton } from './controls';
import type { DevClient, InboxMessage } from './DevClient';
import { AppText } from '../../app/components/AppText';
import { lightTheme } from '../../app/theme/palettes';
import { createAppInviteUrl, parseInviteToken } from '../../domain/inviteLink';
import { SECOND_MS } from '../../domain/time';

export interface InboxProps {
  devClient: DevClient;
  onOpenUrl: (url: string) => void;
  /** Absent on a phone, where only a real notification can be tapped. */
  onOpenMeeting?: (meetingId: string) => void;
}

function Message({
  message,
  onOpenUrl,
  onOpenMeeting,
}: InboxProps & { message: InboxMessage }): ReactNode {
  if ('phone' in message) {
    const inviteToken = parseInviteToken(message.text);
    return (
      <View style={styles.message}>
        <AppText variant="captionStrong">SMS to {message.phone}</AppText>
        <AppText variant="caption" selectable>
          {message.text}
        </AppText>
        {inviteToken && (
          <PanelButton
            label="Open link"
            onPress={() => onOpenUrl(createAppInviteUrl(inviteToken))}
          />
        )}
      </View>
    );
  }
  const { title, body, meetingId } = message.payload;
  return (
    <View style={styles.message}>
      <AppText variant="captionStrong" numberOfLines={1}>
        Push to {message.token}
      </AppText>
      <AppText variant="caption">{`${title}: ${body}`}</AppText>
      {onOpenMeeting && (
        <PanelButton label="Tap notification" onPress={() => onOpenMeeting(meetingId)} />
      )}
    </View>
  );
}

export function Inbox(props: InboxProps): ReactNode {
  const { devClient } = props;
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    // Requests fail while the offline switch is on.
    const timer = setInterval(
      () => devClient.listMessages().then(setMessages, () => undefined),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [devClient]);

  return (
    <ScrollView nestedScrollEnabled style={styles.inbox}>
      {messages.map((message) => (
        <Message key={message.id} {...props} message={message} />
      ))}
    </ScrollView>
  );
}

const { border, background } = lightTheme.colors;
const styles = StyleSheet.create({
  inbox: { flex: 1, height: 180, borderRadius: 8, backgroundColor: background },
  message: {
    alignItems: 'flex-start',
    gap: 2,
    padding: 8,
    borderBottomWidth: 1,
    borderColor: border,
  },
});
