import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, sizes, spacing, Text, Touchable } from '../design';

export function ReportButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress()} style={styles.report}>
      <Icon icon={Flag} color="textTertiary" size={sizes.smallIcon} />
      <Text variant="meta" color="textTertiary">
        {t('assistant.report.action')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  report: {
    alignSelf: 'flex-end',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: spacing.md,
  },
});
