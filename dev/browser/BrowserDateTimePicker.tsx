import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';

import { Button } from '../../app/components/Button';
import { ModalFrame, SheetFrame } from '../../app/components/overlays/frames';
import type { DateTimePickerProps } from '../../app/device/device';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { title, initialTime, onConfirm, onCancel } = props;
  const [text, setText] = useState(format(initialTime, "yyyy-MM-dd'T'HH:mm"));
  return (
    <ModalFrame label={title} onDismiss={onCancel}>
      <SheetFrame title={title}>
        <input
          type="datetime-local"
          aria-label="Date and time"
          value={text}
          onChange={(event) => setText(event.target.value)}
          style={{ margin: '8px 0 20px', padding: 14, borderRadius: 16, font: '18px system-ui' }}
        />
        <Button label="Done" isDisabled={!text} onPress={() => onConfirm(Date.parse(text))} />
      </SheetFrame>
    </ModalFrame>
  );
}
