import { useState, type ReactNode } from 'react';

import { hasRefusalReason } from '../../../domain/errors';
import { IconButton } from '../../components/Button';
import { ListCard, SectionTitle } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import type { ValidatedForm } from '../../components/useValidatedForm';
import { getErrorText } from '../../errors/getErrorText';
import { useFormatter } from '../../locale/FormatterContext';
import { useServices } from '../../ServicesContext';
import {
  getEndAfterMove,
  QUICK_START_DELAYS_MS,
  resolveSchedule,
  type MeetingFormValues,
  type QuickStart,
} from '../meetingForm';

interface ScheduleFieldsProps {
  form: ValidatedForm<MeetingFormValues>;
  refusal?: Error;
  now: number;
}

export function ScheduleFields({ form, refusal, now }: ScheduleFieldsProps): ReactNode {
  const { values, setField } = form;
  const { DateTimePicker } = useServices().device;
  const { formatDayAndTime } = useFormatter();
  const [editedField, setEditedField] = useState<'Starts' | 'Ends'>();
  const { startAt, endAt } = resolveSchedule(values, now);
  const isEndInvalid = hasRefusalReason(refusal, 'end-before-start', 'end-in-past');

  function changeStart(start: MeetingFormValues['start']): void {
    setField('end', getEndAfterMove(values, start, now));
    setField('start', start);
  }

  function confirmTime(time: number): void {
    if (editedField === 'Starts') changeStart(time);
    else setField('end', time);
    setEditedField(undefined);
  }

  return (
    <>
      <SectionTitle>When</SectionTitle>
      <Row role="radiogroup" aria-label="Quick start times" gap={6} isWrapping>
        {(Object.keys(QUICK_START_DELAYS_MS) as QuickStart[]).map((quickStart) => (
          <Chip
            key={quickStart}
            label={quickStart}
            isSelected={values.start === quickStart}
            onPress={() => changeStart(quickStart)}
          />
        ))}
      </Row>
      <ErrorText text={getErrorText(refusal)} />
      <ListCard>
        <ListRow
          icon="time"
          tone={refusal && !isEndInvalid ? 'error' : 'info'}
          title="Starts"
          detail={formatDayAndTime(startAt, now)}
          hasChevron
          onPress={() => setEditedField('Starts')}
        />
        {endAt === undefined ? (
          <ListRow icon="add" title="Add an end time" onPress={() => setField('end', 'default')} />
        ) : (
          <ListRow
            icon="flag"
            tone={isEndInvalid ? 'error' : 'info'}
            title="Ends"
            detail={formatDayAndTime(endAt, now)}
            onPress={() => setEditedField('Ends')}
            accessory={
              <IconButton
                label="Remove end time"
                icon="close"
                onPress={() => setField('end', 'none')}
              />
            }
          />
        )}
      </ListCard>
      {editedField && (
        <DateTimePicker
          title={editedField}
          initialTime={editedField === 'Ends' && endAt !== undefined ? endAt : startAt}
          onConfirm={confirmTime}
          onCancel={() => setEditedField(undefined)}
        />
      )}
    </>
  );
}
