import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSpeakerColor } from '../components/SegmentRow';
import {
  createStyles,
  Icon,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../design';
import type { SessionDetail } from '../protocol/types.gen';
import { RenameSpeakerSheet } from './RenameSpeakerSheet';
import { getSpeakerName, type SpeakerShare } from './speakers';

interface SpeakerSharesProps {
  session: SessionDetail;
  shares: SpeakerShare[];
}

/** The talking time of each speaker. A tap on a name renames that speaker. */
export function SpeakerShares({ session, shares }: SpeakerSharesProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [editedLabel, setEditedLabel] = useState<string | null>(null);
  const getName = (label: string) => getSpeakerName(t, label, session.speakerNames);

  return (
    <View>
      <View style={styles.bar}>
        {shares.map(({ label, share }, index) => (
          <View
            key={label}
            style={[
              styles.share,
              { flexGrow: share, backgroundColor: colors[getSpeakerColor(index)] },
            ]}
          />
        ))}
      </View>
      <View style={styles.names}>
        {shares.map(({ label, share }, index) => (
          <Touchable
            key={label}
            aria-label={t('history.detail.renameSpeaker', { name: getName(label) })}
            onPress={() => setEditedLabel(label)}
            style={styles.target}
          >
            <Row gap="xs">
              <Text variant="meta" color={getSpeakerColor(index)} style={styles.name}>
                {getName(label)} · {share.toLocaleString(i18n.language, { style: 'percent' })}
              </Text>
              <Icon icon={Pencil} color="textTertiary" size={12} />
            </Row>
          </Touchable>
        ))}
      </View>
      {editedLabel !== null && (
        <RenameSpeakerSheet
          sessionId={session.id}
          speakerLabel={editedLabel}
          currentName={getName(editedLabel)}
          onClose={() => setEditedLabel(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  bar: { flexDirection: 'row', gap: 3 },
  share: { height: 8, minWidth: 8, borderRadius: radius.pill },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
