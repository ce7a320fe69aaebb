import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ text }: { text: string | undefined }): ReactNode {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Row gap={6}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText role="alert" variant="secondary" color="error">
        {text}
      </AppText>
    </Row>
  );
}
