import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Panel, spacing, Text } from '../design';
import { useServices } from '../native/services';
import { formatRoomCode } from './roomCode';

export function useShareRoomCode(code: string): () => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return () => void sharing.shareText(t('rooms.invitation', { code }));
}

export function RoomInvitation({ code }: { code: string }) {
  const { t } = useTranslation();
  const shareCode = useShareRoomCode(code);
  return (
    <Panel>
      <Text variant="label" color="textTertiary" align="center">
        {t('rooms.code')}
      </Text>
      <Text selectable variant="display" color="primary" align="center" style={styles.code}>
        {formatRoomCode(code)}
      </Text>
      <Text color="textSecondary" align="center">
        {t('rooms.invitationHint')}
      </Text>
      <Button
        variant="tonal"
        icon={Share2}
        label={t('rooms.shareCode')}
        onPress={shareCode}
        style={styles.shareButton}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
  shareButton: { marginTop: spacing.sm },
});
