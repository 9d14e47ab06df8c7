import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTextActions } from '../../components/useTextActions';
import { createStyles, IconButton, radius, Row, spacing, Text } from '../../design';

/** A value that the admin pastes into another system. */
export function CopyField({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyText } = useTextActions();
  return (
    <Row style={styles.field}>
      <View style={styles.text}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text selectable variant="meta">
          {value}
        </Text>
      </View>
      <IconButton icon={Copy} label={t('sso.copy', { label })} onPress={() => copyText(value)} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    paddingStart: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
