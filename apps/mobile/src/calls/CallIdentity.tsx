import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ApiError, useErrorMessage } from '../api/errors';
import { useElapsedMs } from '../components/useElapsedMs';
import { Avatar, createStyles, Icon, radius, Row, spacing, StatusPill, Text } from '../design';
import { formatOffset } from '../i18n/timeFormats';
import { useLanguages } from '../translation/useLanguages';
import { getCallPhase, isCallOpen, type CallState } from './callState';

const SHORT_WINDOW_HEIGHT = 700;

/** The other person and the call's status. Over video it shrinks to a panel. */
export function CallIdentity({ state, isCompact }: { state: CallState; isCompact: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getLanguageName } = useLanguages();
  const getErrorMessage = useErrorMessage();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { peer, localEnding, remoteMedia, hasVideo } = state;
  const phase = getCallPhase(state);
  const isTalking = phase === 'connected' || phase === 'reconnecting';
  const elapsed = formatOffset(useElapsedMs(isTalking));
  const hasAvatar = !isCompact && !(isShortWindow && isTalking);

  return (
    <View style={isCompact ? styles.compact : [styles.full, !isShortWindow && styles.tall]}>
      {hasAvatar && (
        <View style={styles.avatar}>
          <View style={styles.ring} />
          <Avatar name={peer.displayName} size={isShortWindow ? 72 : 116} />
        </View>
      )}
      <Text
        role="heading"
        variant={isCompact ? 'header' : 'title'}
        align={isCompact ? undefined : 'center'}
        numberOfLines={isCompact ? 1 : 2}
      >
        {peer.displayName}
      </Text>
      {isCallOpen(state) && (
        <Row gap="xs">
          <Icon icon={Lock} size={14} color="textSecondary" />
          <Text variant="meta" color="textSecondary" style={styles.shrink}>
            {isTalking ? elapsed : t(hasVideo ? 'calls.video' : 'calls.voice')}
            {` · ${getLanguageName(peer.language)}`}
          </Text>
        </Row>
      )}
      {phase !== 'connected' && (
        <Row>
          <StatusPill
            label={t(`calls.phase.${phase}`)}
            tone={
              isCallOpen(state) ? (phase === 'reconnecting' ? 'warning' : 'primary') : 'neutral'
            }
          />
        </Row>
      )}
      {phase === 'connected' && remoteMedia?.isMuted && (
        <Row>
          <StatusPill label={t('calls.peerMuted')} />
        </Row>
      )}
      {localEnding?.type === 'failed' && (
        <Text color="textSecondary" align="center">
          {getErrorMessage(new ApiError(localEnding.errorCode))}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  full: { flex: 1, alignItems: 'center', gap: spacing.sm },
  tall: { paddingTop: spacing.xxxl, gap: spacing.md },
  compact: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  avatar: { padding: spacing.sm },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    opacity: 0.14,
  },
  shrink: { flexShrink: 1 },
}));
