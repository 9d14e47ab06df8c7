import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createStyles,
  Icon,
  LIMITED_FONT_SCALE,
  Panel,
  radius,
  Row,
  sizes,
  spacing,
  Text,
} from '../../design';

const MARKER_SIZE = 28;

interface SetupStepProps {
  name: 'provider' | 'domains' | 'test' | 'requirement';
  position: number;
  isDone: boolean;
  /** Omitted until the earlier steps are done. */
  children?: ReactNode;
}

export function SetupStep({ name, position, isDone, children }: SetupStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`sso.${name}.title`);
  return (
    <Panel style={styles.step}>
      <Row
        gap="md"
        accessible
        role="heading"
        aria-label={isDone ? t('sso.stepDone', { title }) : title}
      >
        <View style={[styles.marker, isDone && styles.doneMarker]}>
          {isDone ? (
            <Icon icon={Check} color="success" size={sizes.smallIcon} />
          ) : (
            <Text
              variant="metaStrong"
              color="textSecondary"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {position}
            </Text>
          )}
        </View>
        <Text variant="bodyStrong" color={children ? 'text' : 'textTertiary'} style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { gap: spacing.md },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  doneMarker: { backgroundColor: colors.successContainer },
  title: { flex: 1 },
}));
