import { View } from 'react-native';

import {
  createStyles,
  LIMITED_FONT_SCALE,
  Panel,
  radius,
  Row,
  SectionLabel,
  spacing,
  Text,
} from '../design';

interface StepListProps {
  title: string;
  steps: string[];
  highlighted?: boolean;
}

export function StepList({ title, steps, highlighted }: StepListProps) {
  const styles = useStyles();
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Panel highlighted={highlighted}>
        {steps.map((step, index) => (
          <Row key={step} gap="md" style={styles.row}>
            <View style={styles.number}>
              <Text variant="label" color="primary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.step}>{step}</Text>
          </Row>
        ))}
      </Panel>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-start' },
  number: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  step: { flex: 1 },
}));
