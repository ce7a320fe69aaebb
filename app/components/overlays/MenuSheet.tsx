import type { ReactNode } from 'react';

import { Button, type Action } from '../Button';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { SheetFrame } from './frames';

export interface MenuItem extends Action {
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  isChecked?: boolean;
  isDestructive?: boolean;
}

export interface Menu {
  title: string;
  /** `false` entries are skipped. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ title, items, onClose }: Menu & { onClose: () => void }): ReactNode {
  return (
    <SheetFrame title={title}>
      {items
        .filter((item) => item !== false)
        .map(({ label, isDestructive, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            title={label}
            tone={isDestructive ? 'error' : 'info'}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      <Button label="Close" variant="plain" isCompact onPress={onClose} />
    </SheetFrame>
  );
}
