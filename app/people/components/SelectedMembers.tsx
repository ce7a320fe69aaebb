import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme/ThemeContext';
import type { MemberSelection } from '../hooks/useMemberSelection';
import { getLabelAvatar, getMemberName, getMemberShortName } from '../members';

const AVATAR_SIZE = 46;

/** Has the same height when empty, so that the rows below do not move as people are added. */
export function SelectedMembers({ selection }: { selection: MemberSelection }): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  if (selection.members.length === 0) {
    return (
      <Row style={styles.strip}>
        <View style={styles.placeholder}>
          <Icon name="person-add" size={20} />
        </View>
        <AppText variant="secondary">People you add will appear here.</AppText>
      </Row>
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.strip}
    >
      {selection.members.map((member) => (
        <Touchable
          key={member.phone}
          label={`Remove ${getMemberName(member)}`}
          onPress={() => selection.removePhones([member.phone])}
          style={styles.member}
        >
          <Avatar {...getLabelAvatar(member.label)} size={AVATAR_SIZE} />
          <AppText variant="captionStrong" numberOfLines={1}>
            {getMemberShortName(member)}
          </AppText>
          <View style={styles.removeBadge}>
            <Icon name="close" size={13} color="surface" />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { minHeight: 76 },
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    marginLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: colors.muted,
  },
  member: { width: 64, alignItems: 'center', gap: 4 },
  removeBadge: {
    position: 'absolute',
    top: 2,
    right: 4,
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.secondaryText,
  },
}));
