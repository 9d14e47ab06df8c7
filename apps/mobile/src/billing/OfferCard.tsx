import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, Panel, radius, Row, Text, Touchable } from '../design';

interface OfferCardProps {
  title: string;
  subtitle: string;
  price: string;
  isSelected: boolean;
  onSelect: () => void;
  badge?: ReactNode;
  children?: ReactNode;
}

/** One choice in a radio group of plans or packs. */
export function OfferCard({
  title,
  subtitle,
  price,
  isSelected,
  onSelect,
  badge,
  children,
}: OfferCardProps) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Panel highlighted={isSelected}>
        <Row gap="md">
          <View style={[styles.radio, isSelected && styles.selectedRadio]} />
          <View style={styles.text}>
            <Row wrap justify="space-between">
              <Row wrap style={styles.title}>
                <Text variant="header">{title}</Text>
                {badge}
              </Row>
              <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
                {price}
              </Text>
            </Row>
            <Text variant="meta" color="textSecondary">
              {subtitle}
            </Text>
          </View>
        </Row>
        {children}
      </Panel>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  radio: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: colors.textTertiary,
    borderRadius: radius.pill,
  },
  selectedRadio: { borderWidth: 6, borderColor: colors.primary },
  title: { flexShrink: 1 },
  text: { flex: 1, gap: 2 },
}));
