import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PRIVACY_SECTIONS } from '../../domain/privacyNotice';
import { AppText } from '../components/AppText';
import { Card, CARD_PADDING } from '../components/Card';
import { FormScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';

export function PrivacyScreen(): ReactNode {
  return (
    <FormScreen title="Your data">
      <ScrollBody>
        {PRIVACY_SECTIONS.map(({ heading, paragraphs }) => (
          <Card key={heading} style={styles.section}>
            <AppText role="heading" variant="subheading">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="secondaryText">
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScrollBody>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ section: { padding: CARD_PADDING, gap: 10 } });
