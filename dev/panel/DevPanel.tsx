import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../app/components/AppText';
import { Fill, Row } from '../../app/components/layout';
import { lightTheme } from '../../app/theme/palettes';
import type { DevServices } from '../createDevServices';
import { fetchTestToken, GUEST_LOGIN, ORGANIZER_LOGIN, type TestLogin } from '../testLogins';
import { PanelButton, PanelSection } from './controls';
import { Inbox, type InboxProps } from './Inbox';

/** Matches the breakpoint in preview.css. */
const MIN_DOCKED_WINDOW_WIDTH = 820;

/** Beside the app on a wide window; elsewhere it opens from a tab at the edge. */
export function DevPanel(props: PropsWithChildren<DevServices & InboxProps>): ReactNode {
  const { services, devClient, onOpenMeeting, children } = props;
  const isDocked = useWindowDimensions().width >= MIN_DOCKED_WINDOW_WIDTH;
  const isSignedIn = useStore(services.session.store, (session) => session.userId !== undefined);
  const [isOpen, setIsOpen] = useState(false);
  const [statusText, setStatusText] = useState('');

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setStatusText('Working…');
    try {
      await action();
      setStatusText('');
      setIsOpen(false);
    } catch (error) {
      setStatusText(String(error));
    }
  }

  async function signInAs(login: TestLogin): Promise<void> {
    const customToken = await fetchTestToken(devClient.address, login);
    if (isSignedIn) await services.session.signOut();
    await services.session.signIn(customToken);
  }

  async function enterDemo(shouldRestart: boolean): Promise<void> {
    const meetingId = await devClient.requestDemo(shouldRestart);
    await signInAs(ORGANIZER_LOGIN);
    await services.shareStore.setRequested(meetingId, true);
    if (shouldRestart) onOpenMeeting?.(meetingId);
  }

  if (!isDocked && !isOpen) {
    return (
      <View style={styles.tab}>
        <PanelButton label={isSignedIn ? 'Dev' : 'Test logins'} onPress={() => setIsOpen(true)} />
      </View>
    );
  }
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.panel]}
      contentContainerStyle={[styles.content, !isDocked && styles.fullScreen]}
    >
      <Row>
        <AppText variant="subheading">Dev panel</AppText>
        <Fill>
          <AppText variant="caption">{statusText}</AppText>
        </Fill>
        {!isDocked && <PanelButton label="Close panel" onPress={() => setIsOpen(false)} />}
      </Row>
      <PanelSection title="Test logins">
        <PanelButton
          label={`${ORGANIZER_LOGIN.displayName} (live demo)`}
          isSelected
          onPress={() => runAction(() => enterDemo(false))}
        />
        <PanelButton
          label={`${GUEST_LOGIN.displayName} (invited)`}
          onPress={() => runAction(() => signInAs(GUEST_LOGIN))}
        />
        <PanelButton label="Replay demo" onPress={() => runAction(() => enterDemo(true))} />
      </PanelSection>
      <PanelSection title="SMS and push inbox">
        <Inbox {...props} />
      </PanelSection>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tab: { position: 'absolute', right: -4, top: '22%', pointerEvents: 'auto' },
  panel: { backgroundColor: lightTheme.colors.surface, pointerEvents: 'auto' },
  content: { padding: 20, gap: 12 },
  fullScreen: { paddingVertical: 60 },
});
