import { useMutation } from '@tanstack/react-query';

import { profileSchema, type Profile } from '../../domain/user';
import { useValidatedForm, type ValidatedForm } from '../components/useValidatedForm';
import { getErrorText, getFieldErrorText } from '../errors/getErrorText';
import { useServices } from '../ServicesContext';

interface ProfileForm extends Pick<ValidatedForm<Profile>, 'values' | 'setField' | 'isDirty'> {
  errorText?: string;
  isSaving: boolean;
  saveProfile: (onSaved?: () => void) => void;
}

export function useProfileForm(initialProfile: Profile): ProfileForm {
  const { backend } = useServices();
  const update = useMutation({
    mutationFn: (profile: Profile) => backend.updateProfile(profile),
  });
  const form = useValidatedForm(profileSchema, initialProfile);
  return {
    ...form,
    errorText: getFieldErrorText(form.errors.displayName) ?? getErrorText(update.error),
    isSaving: update.isPending,
    saveProfile: (onSaved) =>
      form.submitForm((profile) => update.mutate(profile, { onSuccess: onSaved })),
  };
}
