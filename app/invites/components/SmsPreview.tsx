import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createInviteUrl } from '../../../domain/inviteLink';
import type { Meeting } from '../../../domain/meeting';
import { createInvitationSms } from '../../../domain/smsText';
import { useCurrentUser } from '../../auth/UserContext';
import { AppText } from '../../components/AppText';
import { SectionTitle } from '../../components/Card';
import { useServices } from '../../ServicesContext';
import { createStylesHook } from '../../theme/ThemeContext';

export function SmsPreview({ meeting }: { meeting: Meeting }): ReactNode {
  const { displayName } = useCurrentUser();
  const inviteUrl = createInviteUrl(useServices().linkOrigin, '…');
  return (
    <>
      <SectionTitle>They’ll get this text</SectionTitle>
      <View style={useStyles().bubble}>
        <AppText variant="secondary" color="text">
          {createInvitationSms(displayName, meeting, inviteUrl)}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.muted,
  },
}));
