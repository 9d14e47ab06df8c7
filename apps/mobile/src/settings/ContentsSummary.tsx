import type { LucideIcon } from 'lucide-react-native';

import { createStyles, Icon, Introduction, Panel, Row, spacing, Text } from '../design';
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
      <Introduction icon={icon} tone={tone} title={headline} message={introduction} />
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
  items: { gap: spacing.md },
  text: { flex: 1 },
}));
