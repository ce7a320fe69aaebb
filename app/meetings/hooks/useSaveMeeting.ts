import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Meeting, MeetingInput } from '../../../domain/meeting';
import { useFormatter } from '../../locale/FormatterContext';
import { useServices } from '../../ServicesContext';

type MeetingDetails = Omit<MeetingInput, 'meetingId' | 'timeZone'>;

/** Creates a meeting, or updates `storedMeeting`. The result is the meeting's id. */
export function useSaveMeeting(
  storedMeeting: Meeting | undefined,
): UseMutationResult<string, Error, MeetingDetails> {
  const { backend, device, shareStore } = useServices();
  const deviceTimeZone = useFormatter().timeZone;
  const attemptedMeetingId = useRef<string>(undefined);

  return useMutation({
    async mutationFn(details) {
      if (storedMeeting) {
        const { id: meetingId, timeZone } = storedMeeting;
        await backend.callFunction('updateMeeting', { ...details, meetingId, timeZone });
        return meetingId;
      }

      const isRetry = attemptedMeetingId.current !== undefined;
      const meetingId = attemptedMeetingId.current ?? device.generateId();
      attemptedMeetingId.current = meetingId;
      const input = { ...details, meetingId, timeZone: deviceTimeZone };
      await backend.callFunction('createMeeting', input);
      // The earlier attempt may have reached the server, with values that were edited since.
      if (isRetry) await backend.callFunction('updateMeeting', input);
      await shareStore.setRequested(meetingId, true);
      return meetingId;
    },
  });
}
