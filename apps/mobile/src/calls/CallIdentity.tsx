import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ApiError, useErrorMessage } from '../api/errors';
import { useElapsedMs } from '../components/useElapsedMs';
import {
  Avatar,
  createStyles,
  Icon,
  LIMITED_FONT_SCALE,
  radius,
  Row,
  spacing,
  StatusPill,
  Text,
} from '../design';
import { formatDuration, formatOffset } from '../i18n/timeFormats';
import { useLanguages } from '../translation/useLanguages';
import {
  getCallDurationMs,
  getCallPhase,
  getOwnLanguage,
  isCallOpen,
  type CallState,
} from './callState';

const SHORT_WINDOW_HEIGHT = 700;

/** The other person and the call's status. Over video it shrinks to a panel. */
export function CallIdentity({ state, isCompact }: { state: CallState; isCompact: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getLanguageName } = useLanguages();
  const getErrorMessage = useErrorMessage();
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / fontScale < SHORT_WINDOW_HEIGHT;
  const { call, peer, localEnding, remoteMedia, hasVideo } = state;
  const phase = getCallPhase(state);
  const isEstablished = phase === 'connected' || phase === 'reconnecting';
  const elapsed = formatOffset(useElapsedMs(isEstablished));
  const hasAvatar = !isCompact && !(isShortWindow && isEstablished);
  const durationMs = call && getCallDurationMs(call);
  const callType = t(hasVideo ? 'calls.video' : 'calls.voice');
  const ownLanguage = getOwnLanguage(state) ?? peer.language;
  const peerLanguageName = getLanguageName(peer.language);
  const languageLabel =
    ownLanguage === peer.language || isCompact
      ? peerLanguageName
      : t('languages.pair', { source: peerLanguageName, target: getLanguageName(ownLanguage) });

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
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {peer.displayName}
      </Text>
      {isCallOpen(state) && (
        <Row gap="xs">
          <Icon icon={Lock} size={14} color="textSecondary" />
          <Text
            variant="meta"
            color="textSecondary"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.shrink}
          >
            {isEstablished ? elapsed : callType}
            {` · ${languageLabel}`}
          </Text>
        </Row>
      )}
      {durationMs !== null && (
        <Text variant="meta" color="textSecondary">
          {`${callType} · ${formatDuration(t, durationMs)}`}
        </Text>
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
