import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, IconTile, type IconName, type Tone } from './Icon';
import { Fill, Row } from './layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of `icon`. */
  leading?: ReactNode;
  /** Shown after the text, as part of the row. */
  trailing?: ReactNode;
  /** A separate control after the row. */
  accessory?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, icon, tone, leading, trailing, accessory, onPress, isChecked } = props;
  const content = (
    <Row style={styles.content}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Fill>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </Fill>
      {trailing}
      {props.hasChevron && <Icon name="chevron-forward" size={20} />}
      {isChecked === true && <Icon name="checkmark-circle" size={26} color="tintText" />}
      {isChecked === false && <Icon name="ellipse-outline" size={26} />}
    </Row>
  );
  return (
    <Row gap={4}>
      <Fill>
        {onPress ? (
          <Touchable
            label={detail ? `${title}, ${detail}` : title}
            role={isChecked === undefined ? 'button' : 'checkbox'}
            aria-checked={isChecked}
            onPress={() => onPress()}
          >
            {content}
          </Touchable>
        ) : (
          content
        )}
      </Fill>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({ content: { minHeight: 60, paddingVertical: 9 } });
