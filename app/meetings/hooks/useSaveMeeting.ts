import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useRef } from 'react';

import type { Meeting, MeetingInput } from '../../../domain/meeting';
import { isAccessLost } from '../../backend/requestErrors';
import { useFormatter } from '../../locale/FormatterContext';
import { useServices } from '../../ServicesContext';
import type { MeetingFormValues } from '../meetingForm';

interface Submission {
  details: Omit<MeetingInput, 'meetingId' | 'timeZone'>;
  /** Identifies a retry; unlike `details`, a quick start in it does not move with the clock. */
  formValues: MeetingFormValues;
}

/** Creates a meeting, or updates `storedMeeting`. The result is the meeting's id. */
export function useSaveMeeting(
  storedMeeting: Meeting | undefined,
): UseMutationResult<string, Error, Submission> {
  const { backend, device, shareStore } = useServices();
  const deviceTimeZone = useFormatter().timeZone;
  const lastAttempt = useRef<{ meetingId: string; formValues: MeetingFormValues }>(undefined);

  /** A failed attempt may have reached the server: a retry repeats it, and an edit closes it. */
  async function prepareMeetingId(formValues: MeetingFormValues): Promise<string> {
    const attempt = lastAttempt.current;
    if (!attempt) return device.generateId();
    if (isEqual(attempt.formValues, formValues)) return attempt.meetingId;
    await backend
      .callFunction('leaveMeeting', { meetingId: attempt.meetingId })
      .catch((error: unknown) => {
        if (!isAccessLost(error)) throw error;
      });
    return device.generateId();
  }

  return useMutation({
    async mutationFn({ details, formValues }) {
      if (storedMeeting) {
        const { id: meetingId, timeZone } = storedMeeting;
        await backend.callFunction('updateMeeting', { ...details, meetingId, timeZone });
        return meetingId;
      }

      const meetingId = await prepareMeetingId(formValues);
      lastAttempt.current = { meetingId, formValues };
      await backend.callFunction('createMeeting', {
        ...details,
        meetingId,
        timeZone: deviceTimeZone,
      });
      await shareStore.setRequested(meetingId, true);
      return meetingId;
    },
  });
}
