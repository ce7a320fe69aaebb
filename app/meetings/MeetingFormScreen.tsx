import { useEffect, type ReactNode } from 'react';
import type { z } from 'zod';

import { findScheduleRefusal } from '../../domain/schedule';
import { useStatusTime } from '../backend/useNow';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { FormScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';
import { TextField } from '../components/TextField';
import { useDiscardGuard } from '../components/useDiscardGuard';
import { useValidatedForm } from '../components/useValidatedForm';
import { getErrorText, getFieldErrorText } from '../errors/getErrorText';
import type { ScreenProps } from '../navigation/routes';
import { PlaceField } from './components/PlaceField';
import { ScheduleFields } from './components/ScheduleFields';
import { SharingWindowNote } from './components/SharingWindowNote';
import { useSaveMeeting } from './hooks/useSaveMeeting';
import { getInitialValues, meetingFormSchema, resolveSchedule } from './meetingForm';

export function MeetingFormScreen({ navigation, route }: ScreenProps<'MeetingForm'>): ReactNode {
  const { meeting, template, recipients, chosenPlace } = route.params;
  const now = useStatusTime();
  const saving = useSaveMeeting(meeting);
  const form = useValidatedForm(meetingFormSchema, getInitialValues(meeting ?? template));
  const allowClosing = useDiscardGuard(form.isDirty, saving.isPending);
  const { values, errors, setField } = form;

  const schedule = resolveSchedule(values, now);
  const scheduleRefusal = findScheduleRefusal(schedule, now, meeting);

  useEffect(() => {
    if (chosenPlace) setField('place', chosenPlace);
  }, [chosenPlace, setField]);

  function closeForm(meetingId: string): void {
    allowClosing();
    if (meeting) navigation.goBack();
    else navigation.replace('Invite', { meetingId, recipients });
  }

  function saveMeeting({ title, place }: z.output<typeof meetingFormSchema>): void {
    const details = { title: title || undefined, place, ...schedule };
    saving.mutate({ details, formValues: { ...values } }, { onSuccess: closeForm });
  }

  function planNewMeeting({ title, place }: z.output<typeof meetingFormSchema>): void {
    allowClosing();
    navigation.replace('MeetingForm', { template: { title, place, ...schedule }, recipients });
  }

  return (
    <FormScreen
      title={meeting ? 'Edit meeting' : 'New meeting'}
      footer={
        <>
          <ErrorText text={getErrorText(saving.error)} />
          {scheduleRefusal?.reason === 'start-after-expiry' ? (
            <Button label="Plan a new meeting" onPress={() => form.submitForm(planNewMeeting)} />
          ) : (
            <Button
              label={meeting ? 'Save changes' : 'Create meeting'}
              isBusy={saving.isPending}
              isDisabled={scheduleRefusal !== undefined}
              onPress={() => form.submitForm(saveMeeting)}
            />
          )}
        </>
      }
    >
      <ScrollBody>
        <TextField
          label="Title (optional)"
          placeholder="Friday dinner"
          returnKeyType="done"
          value={values.title}
          onChangeText={(text) => setField('title', text)}
          errorText={getFieldErrorText(errors.title)}
        />
        <PlaceField
          place={values.place}
          errorText={getFieldErrorText(errors.place)}
          onPress={() => navigation.navigate('PlaceSearch')}
        />
        <ScheduleFields form={form} refusal={scheduleRefusal} now={now} />
        {!scheduleRefusal && (
          <SharingWindowNote
            schedule={{ ...schedule, activatedAt: meeting?.activatedAt }}
            now={now}
          />
        )}
      </ScrollBody>
    </FormScreen>
  );
}
