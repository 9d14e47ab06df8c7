import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Chip,
  createStyles,
  IconTile,
  Panel,
  Row,
  Skeleton,
  spacing,
  StatusPill,
  Text,
  type Tone,
} from '../design';
import type { Sentiment } from '../protocol/types.gen';
import { useIsOnline } from '../state/connectivity';
import { useSessionAnalytics } from './useSessionDetail';

const SENTIMENT_TONES: Record<Sentiment, Tone> = {
  positive: 'success',
  neutral: 'neutral',
  negative: 'error',
};

interface InsightsPanelProps {
  sessionId: string;
  /** The talking-time bar, when the session has speakers. */
  speakers: ReactNode;
}

export function InsightsPanel({ sessionId, speakers }: InsightsPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useSessionAnalytics(sessionId);
  const analytics = data?.analytics;

  if (data?.status === 'locked') {
    return <UpgradeCard />;
  }
  if (!isOnline && !analytics) {
    return speakers ? <Panel>{speakers}</Panel> : null;
  }

  function renderContent(): ReactNode {
    if (analytics) {
      const entities = analytics.entities.map(({ text, type }) =>
        type === 'name' ? text : `${text} · ${t(`history.insights.entityType.${type}`)}`
      );
      return (
        <>
          <TagGroup title={t('history.insights.keyPhrases')} tags={analytics.keyPhrases} />
          <TagGroup title={t('history.insights.entities')} tags={entities} tone="primary" />
        </>
      );
    }
    if (isError) {
      const action = { label: t('common.retry'), onPress: refetch };
      return <Banner message={t('history.insights.failed')} action={action} />;
    }
    const isUnavailable = data?.status === 'unavailable';
    return (
      <>
        <Text variant="meta" color="textTertiary">
          {t(isUnavailable ? 'history.insights.unavailable' : 'history.insights.pending')}
        </Text>
        {!isUnavailable && <Skeleton width="70%" height={32} borderRadius={16} />}
      </>
    );
  }

  return (
    <Panel style={styles.panel}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="header">
          {t('history.insights.title')}
        </Text>
        {analytics && (
          <StatusPill
            tone={SENTIMENT_TONES[analytics.sentiment]}
            label={t(`history.insights.sentiment.${analytics.sentiment}`)}
          />
        )}
      </Row>
      {speakers}
      {renderContent()}
    </Panel>
  );
}

function TagGroup({ title, tags, tone }: { title: string; tags: string[]; tone?: Tone }) {
  const styles = useStyles();
  if (tags.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      <Text role="heading" variant="label" color="textTertiary">
        {title}
      </Text>
      <Row wrap>
        {tags.map(tag => (
          <Chip key={tag} label={tag} tone={tone} />
        ))}
      </Row>
    </View>
  );
}

function UpgradeCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Panel style={styles.panel}>
      <Row gap="md">
        <IconTile icon={Sparkles} />
        <View style={styles.upgradeText}>
          <Text role="heading" variant="bodyStrong">
            {t('history.insights.upgradeTitle')}
          </Text>
          <Text variant="meta" color="textSecondary">
            {t('history.insights.upgradeMessage')}
          </Text>
        </View>
      </Row>
      <Button
        compact
        variant="tonal"
        label={t('history.insights.upgradeAction')}
        onPress={() => navigation.navigate('PlanPicker')}
      />
    </Panel>
  );
}

const useStyles = createStyles(() => ({
  panel: { gap: spacing.md },
  group: { gap: spacing.sm },
  upgradeText: { flex: 1, gap: 2 },
}));
