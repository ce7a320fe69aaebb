import type { ComponentProps, ReactNode } from 'react';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextField } from './TextField';

export function SearchField(props: ComponentProps<typeof TextField>): ReactNode {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      placeholder={label}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={20} />}
      trailing={
        value ? <IconButton label="Clear" icon="close" onPress={() => onChangeText('')} /> : null
      }
      {...props}
    />
  );
}
