import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';
import { spacing } from './tokens';

interface SectionLabelProps {
  children: string;
  action?: ReactNode;
}

export function SectionLabel({ children, action }: SectionLabelProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, !action && styles.withoutAction]}>
      <Text role="heading" variant="label" color="textTertiary" style={styles.label}>
        {children}
      </Text>
      {action}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  withoutAction: { paddingTop: spacing.sm },
  label: { flex: 1 },
}));
