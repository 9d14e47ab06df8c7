import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles, Icon, IconTile, Panel, Row, spacing, Text } from '../design';
import type { Tone } from '../design';

interface ContentsSummaryProps {
  icon?: LucideIcon;
  tone?: Tone;
  headline: string;
  introduction: string;
  items: { icon: LucideIcon; text: string }[];
}

/** Introduces an action on the whole account, and lists the data that it covers. */
export function ContentsSummary({
  icon,
  tone,
  headline,
  introduction,
  items,
}: ContentsSummaryProps) {
  const styles = useStyles();
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {headline}
        </Text>
        <Text color="textSecondary">{introduction}</Text>
      </View>
      <Panel style={styles.items}>
        {items.map(item => (
          <Row key={item.text} gap="md">
            <Icon icon={item.icon} size={20} color="textTertiary" />
            <Text style={styles.text}>{item.text}</Text>
          </Row>
        ))}
      </Panel>
    </>
  );
}

const useStyles = createStyles(() => ({
  introduction: { gap: spacing.xs, marginTop: spacing.sm },
  items: { gap: spacing.md },
  text: { flex: 1 },
}));
