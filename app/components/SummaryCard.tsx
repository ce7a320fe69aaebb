import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { AvatarStack, type AvatarProps } from './Avatar';
import { Badge, type BadgeProps } from './Badge';
import { Card, CARD_PADDING } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Fill, Row } from './layout';
import { Touchable } from './Touchable';

interface SummaryCardProps {
  icon: IconName;
  title: string;
  detail: string;
  footer?: { people: AvatarProps[]; text: string; badge?: BadgeProps };
  onPress: () => void;
}

/** A meeting or a group in a list. */
export function SummaryCard({ icon, title, detail, footer, onPress }: SummaryCardProps): ReactNode {
  const label = [title, detail, footer?.text, footer?.badge?.label].filter(Boolean).join(', ');
  return (
    <Card>
      <Touchable label={label} onPress={() => onPress()} style={styles.content}>
        <Row>
          <IconTile name={icon} size={46} />
          <Fill style={styles.text}>
            <AppText variant="subheading" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="secondary" numberOfLines={2}>
              {detail}
            </AppText>
          </Fill>
          <Icon name="chevron-forward" size={20} />
        </Row>
        {footer && (
          <Row gap={4} isWrapping style={styles.footer}>
            <AvatarStack people={footer.people} />
            <AppText variant="secondary" style={styles.footerText}>
              {footer.text}
            </AppText>
            {footer.badge && <Badge {...footer.badge} />}
          </Row>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: CARD_PADDING, gap: 10 },
  text: { gap: 2 },
  footer: { minHeight: 31, rowGap: 6 },
  footerText: { flexGrow: 1 },
});
