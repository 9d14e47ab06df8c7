import { Children, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Panel } from './Panel';
import { createStyles } from './theme';
import { spacing } from './tokens';

/** A panel of `ListRow` or `SwitchRow` children with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <Panel padded={false} style={styles.group}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Panel>
  );
}

const useStyles = createStyles(() => ({
  group: { paddingHorizontal: spacing.lg },
}));
