import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS } from '../../domain/user';
import { useProfileForm } from '../auth/useProfileForm';
import { useCurrentUser } from '../auth/UserContext';
import { Avatar, getAvatarProps } from '../components/Avatar';
import { Button } from '../components/Button';
import { Card, SectionTitle } from '../components/Card';
import { Icon } from '../components/Icon';
import { Row } from '../components/layout';
import { FormScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';
import { TextField } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import { useDiscardGuard } from '../components/useDiscardGuard';
import type { ScreenProps } from '../navigation/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { displayName, avatarColor } = useCurrentUser();
  const form = useProfileForm({ displayName, avatarColor });
  const allowClosing = useDiscardGuard(form.isDirty, form.isSaving);

  function closeScreen(): void {
    allowClosing();
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Profile"
      footer={
        <Button label="Save" isBusy={form.isSaving} onPress={() => form.saveProfile(closeScreen)} />
      }
    >
      <ScrollBody>
        <View style={styles.preview}>
          <Avatar {...getAvatarProps(form.values)} size={88} />
        </View>
        <TextField
          label="Your name"
          autoCapitalize="words"
          returnKeyType="done"
          value={form.values.displayName}
          onChangeText={(text) => form.setField('displayName', text)}
          errorText={form.errorText}
        />
        <SectionTitle>Your colour on the map</SectionTitle>
        <Card>
          <Row
            role="radiogroup"
            aria-label="Avatar colour"
            gap={0}
            isWrapping
            style={styles.palette}
          >
            {Object.entries(AVATAR_COLORS).map(([colorName, color]) => (
              <Touchable
                key={color}
                role="radio"
                label={colorName}
                aria-checked={color === form.values.avatarColor}
                onPress={() => form.setField('avatarColor', color)}
                style={styles.option}
              >
                <View style={[styles.swatch, { backgroundColor: color }]}>
                  {color === form.values.avatarColor && <Icon name="checkmark" color="onFill" />}
                </View>
              </Touchable>
            ))}
          </Row>
        </Card>
      </ScrollBody>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', marginTop: 8 },
  palette: { padding: 8 },
  option: { width: '25%', alignItems: 'center', paddingVertical: 8 },
  swatch: {
    width: 46,
    height: 46,
    borderRadius: 23,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
