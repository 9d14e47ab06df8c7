import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './tokens';

/** Aligns a header's last chip or pill with the gutter; the header's own padding suits icons. */
export function HeaderPill({ children }: { children: ReactNode }) {
  return <View style={styles.pill}>{children}</View>;
}

const styles = StyleSheet.create({ pill: { marginEnd: spacing.gutter - spacing.md } });
