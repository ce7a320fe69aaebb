import type { ReactNode } from 'react';

import { useProfileForm } from './useProfileForm';
import { ArtworkScreen } from '../components/ArtworkScreen';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { TextField } from '../components/TextField';

export function NameEntryScreen({ avatarColor }: { avatarColor: string }): ReactNode {
  const form = useProfileForm({ displayName: '', avatarColor });
  return (
    <ArtworkScreen
      title="What’s your name?"
      message="It’s how friends will find you on the map."
      footer={<Button label="Continue" isBusy={form.isSaving} onPress={form.saveProfile} />}
    >
      <TextField
        label="Your name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        value={form.values.displayName}
        onChangeText={(text) => form.setField('displayName', text)}
        onSubmitEditing={() => form.saveProfile()}
        errorText={form.errorText}
        leading={<Avatar name={form.values.displayName} color={avatarColor} size={32} />}
      />
    </ArtworkScreen>
  );
}
