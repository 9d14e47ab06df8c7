import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Icon, Panel, radius, Row, spacing, Text } from '../design';
import type { Usage } from '../protocol/types.gen';
import { getUsageModeName, usageModeIcons } from './usageModes';

/** One bar for each mode, scaled to the largest. */
export function UsageChart({ usage: { days, modes } }: { usage: Usage }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const totalTokens = modes.reduce((sum, { tokens }) => sum + tokens, 0);
  const maxTokens = Math.max(...modes.map(({ tokens }) => tokens));

  return (
    <Panel style={styles.panel}>
      <View accessible>
        <Text variant="label" color="textTertiary">
          {t('settings.usage.period', { days })}
        </Text>
        <Row wrap style={styles.total}>
          <Text variant="display">{totalTokens.toLocaleString(i18n.language)}</Text>
          <Text color="textSecondary">
            {t('settings.usage.tokensUsed', { count: totalTokens })}
          </Text>
        </Row>
      </View>
      {modes.length === 0 && <Text color="textTertiary">{t('settings.usage.none')}</Text>}
      {modes.map(({ mode, tokens }) => (
        <View
          key={mode}
          accessible
          aria-label={`${getUsageModeName(t, mode)}: ${t('common.tokens', { count: tokens })}`}
          style={styles.mode}
        >
          <Row>
            <Icon icon={usageModeIcons[mode]} size={16} color="textSecondary" />
            <Text variant="meta" color="textSecondary" style={styles.name}>
              {getUsageModeName(t, mode)}
            </Text>
            <Text variant="metaStrong">{tokens.toLocaleString(i18n.language)}</Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(tokens / maxTokens) * 100}%` }]} />
          </View>
        </View>
      ))}
    </Panel>
  );
}

const BAR_HEIGHT = 8;

const useStyles = createStyles(({ colors }) => ({
  panel: { gap: spacing.lg },
  total: { alignItems: 'baseline', marginTop: spacing.xs },
  mode: { gap: spacing.xs },
  name: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
