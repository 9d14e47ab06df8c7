import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CallBackdrop } from '../calls/CallBackdrop';
import { CallCaptions } from '../calls/CallCaptions';
import { CallControls, IncomingCallControls } from '../calls/CallControls';
import { CallIdentity } from '../calls/CallIdentity';
import { CallNotice } from '../calls/CallNotice';
import { useCalls } from '../calls/CallProvider';
import type { CallSession } from '../calls/callSession';
import { getCallPhase, getOwnLanguage, isCallOpen } from '../calls/callState';
import { ClosedCallActions } from '../calls/ClosedCallActions';
import { SelfView } from '../calls/SelfView';
import { PermissionNotice } from '../components/PermissionNotice';
import { createStyles, Row, spacing, useConfirm } from '../design';
import { TranslatedAudioChip } from '../meetings/TranslatedAudioChip';
import { useCaptionActivity } from '../meetings/useCaptionActivity';
import { useEagerReconnect } from '../meetings/useEagerReconnect';
import { useTranslatedAudio } from '../meetings/useTranslatedAudio';
import { useServices } from '../native/services';

function CallContent({ session }: { session: CallSession }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const insets = useSafeAreaInsets();
  const { permissions, webRtc } = useServices();
  const state = useStore(session.store);
  const { call, feed, peer, localVideo, remoteVideo, remoteMedia } = state;
  const phase = getCallPhase(state);
  const isOpen = isCallOpen(state);
  const language = getOwnLanguage(state) ?? '';
  const isCaptioned = isOpen && call?.status === 'accepted' && call.hasCaptions;
  const hasRemoteVideo = isOpen && remoteVideo !== null && Boolean(remoteMedia?.isCameraOn);
  const isTranslated = isCaptioned && peer.language !== language;
  const translatedAudio = useTranslatedAudio({
    mode: 'call',
    feed: isTranslated ? feed : null,
    language,
    phi: call?.phi ?? true,
  });
  const isRemoteAudioDucked =
    isTranslated && translatedAudio.isEnabled && !remoteMedia?.areCaptionsStopped;
  // There is nothing to report when the user dismissed the call, here or on another device.
  const isDismissed =
    phase === 'acceptedElsewhere' ||
    (phase === 'declined' && !state.isOutgoing) ||
    (state.localEnding?.type === 'hungUp' && !call?.acceptedAt);

  useCaptionActivity(feed);
  useEagerReconnect(isOpen);

  useEffect(
    () => session.media?.setRemoteAudioDucked(isRemoteAudioDucked),
    [isRemoteAudioDucked, session]
  );

  useEffect(
    () => session.media?.setCaptionsPaused(translatedAudio.isPlaying),
    [session, translatedAudio.isPlaying]
  );

  usePreventRemove(isOpen, async () => {
    const options = { title: t('calls.hangUpQuestion'), confirmLabel: t('calls.hangUp') };
    if (await confirm({ ...options, destructive: true })) session.hangUp();
  });

  useEffect(() => {
    if (isDismissed) navigation.goBack();
  }, [isDismissed, navigation]);

  const safeArea = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return (
    <View style={styles.screen}>
      {hasRemoteVideo ? (
        <View
          role="img"
          aria-label={t('calls.peerVideo', { name: peer.displayName })}
          style={StyleSheet.absoluteFill}
        >
          <webRtc.VideoView track={remoteVideo} />
        </View>
      ) : (
        <CallBackdrop />
      )}
      <View style={[styles.content, safeArea]}>
        <ScrollView style={styles.fill} contentContainerStyle={styles.grow}>
          {state.isOutgoing && state.deniedPermission === 'microphone' ? (
            <PermissionNotice permission="microphone" onOpenSettings={permissions.openSettings} />
          ) : (
            <Row justify="space-between" style={styles.top}>
              <CallIdentity state={state} isCompact={hasRemoteVideo || localVideo !== null} />
              {localVideo && (
                <SelfView session={session} track={localVideo} facing={state.cameraFacing} />
              )}
            </Row>
          )}
        </ScrollView>
        {isOpen && <CallNotice session={session} state={state} />}
        {isCaptioned && feed && (
          <CallCaptions
            feed={feed}
            peer={peer}
            language={language}
            isOverVideo={hasRemoteVideo}
            isStopped={Boolean(remoteMedia?.areCaptionsStopped)}
          />
        )}
        {isTranslated && (
          <Row justify="center">
            <TranslatedAudioChip {...translatedAudio} />
          </Row>
        )}
        {phase === 'incoming' && <IncomingCallControls session={session} state={state} />}
        {isOpen && phase !== 'incoming' && <CallControls session={session} state={state} />}
        {!isOpen && !isDismissed && <ClosedCallActions state={state} />}
      </View>
    </View>
  );
}

export function CallScreen() {
  const { session } = useCalls();
  return session && <CallContent session={session} />;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  top: { alignItems: 'flex-start' },
}));
