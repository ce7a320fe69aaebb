import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { getInitials } from './getInitials';
import { Icon } from './Icon';
import { Row } from './layout';
import type { Profile } from '../../domain/user';
import { createStylesHook, useTheme } from '../theme/ThemeContext';

const MAX_STACKED_AVATAR_COUNT = 4;

export interface AvatarProps {
  name?: string;
  color?: string;
  size?: number;
}

/** Someone who has not joined, or whose account was deleted, has no colour and no initials. */
export function getAvatarProps({ displayName, avatarColor }: Partial<Profile>): AvatarProps {
  return avatarColor ? { name: displayName, color: avatarColor } : {};
}

export function Avatar({ name = '', color, size = 40 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const initials = getInitials(name);
  const backgroundColor = color ?? colors.neutralAvatar;
  const fontSize = Math.max(12, size * 0.38);
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <AppText variant="subheading" color="onFill" allowFontScaling={false} style={{ fontSize }}>
          {size < 30 ? [...initials][0] : initials}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="onFill" />
      )}
    </View>
  );
}

export function AvatarStack({ people }: { people: AvatarProps[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.stack}>
      {people.slice(0, MAX_STACKED_AVATAR_COUNT).map((person, index) => (
        <View key={index} style={styles.ring}>
          <Avatar {...person} size={27} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  stack: { paddingLeft: 6 },
  ring: { marginLeft: -8, padding: 2, borderRadius: 999, backgroundColor: colors.surface },
}));
