import { NavigationRouteContext } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles, Icon, LIMITED_FONT_SCALE, Row, spacing, Text } from '../design';

const ROUTES_WITH_TRANSLATIONS = new Set([
  'Call',
  'Captions',
  'Document',
  'Image',
  'Phrasebook',
  'Room',
  'SessionDetail',
  'Text',
  'Thread',
  'Voice',
]);

/** Renders only inside a screen that shows translations. */
export function MachineTranslationNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const route = use(NavigationRouteContext);
  if (!route || !ROUTES_WITH_TRANSLATIONS.has(route.name)) {
    return null;
  }
  return (
    <Row gap="sm" style={styles.notice}>
      <Icon icon={Info} color="textSecondary" size={14} />
      <Text
        variant="meta"
        color="textSecondary"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.message}
      >
        {t('healthcare.machineTranslation')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  message: { flex: 1 },
}));
