import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './Icon';
import { Text } from './Text';
import { spacing, type Tone } from './tokens';

interface IntroductionProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Follows the message with no gap, such as the email address that it refers to. */
  children?: ReactNode;
}

/** The headline and explanation at the top of a screen that has one task. */
export function Introduction({ icon, tone, title, message, children }: IntroductionProps) {
  return (
    <View style={styles.introduction}>
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <View>
        <Text color="textSecondary">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
