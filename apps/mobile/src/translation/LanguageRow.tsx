import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  createStyles,
  Icon,
  LIMITED_FONT_SCALE,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../design';
import type { LanguageView } from '../protocol/types.gen';

const CAPABILITY_BADGES = [
  { capability: 'speechIn', icon: Mic },
  { capability: 'speechOut', icon: Volume2 },
  { capability: 'camera', icon: Camera },
] as const;

interface LanguageRowProps {
  language: LanguageView;
  selected: boolean;
  onPress: () => void;
}

export function LanguageRow({ language, selected, onPress }: LanguageRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badges = CAPABILITY_BADGES.filter(({ capability }) => language[capability]);
  const names = [...new Set([language.name, language.nativeName])];
  const notes = [
    ...(language.experimental ? [t('languages.experimental')] : []),
    ...(language.awaitingApproval ? [t('languages.notApproved')] : []),
  ];
  const capabilityNames = badges.map(({ capability }) => t(`languages.capability.${capability}`));

  return (
    <Touchable
      aria-label={[...names, ...notes, ...capabilityNames].join(', ')}
      aria-selected={selected}
      disabled={language.awaitingApproval}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.names}>
        <Row wrap>
          <Text variant="bodyStrong" color={selected ? 'primary' : 'text'}>
            {language.name}
          </Text>
          {selected && <Icon icon={Check} color="primary" size={18} />}
          {notes.map(note => (
            <Badge key={note} label={note} tone="warning" />
          ))}
        </Row>
        {names.length > 1 && (
          <Text variant="meta" color="textTertiary" align="left" language={language.code}>
            {language.nativeName}
          </Text>
        )}
      </View>
      {CAPABILITY_BADGES.map(({ capability, icon }) => (
        <View key={capability} style={styles.badgeColumn}>
          {language[capability] && <Icon icon={icon} color="textTertiary" size={sizes.smallIcon} />}
        </View>
      ))}
    </Touchable>
  );
}

export function CapabilityLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap gap="lg" justify="center" style={styles.legend}>
      {CAPABILITY_BADGES.map(({ capability, icon }) => (
        <Row key={capability} gap="xs">
          <Icon icon={icon} color="textTertiary" size={14} />
          <Text variant="meta" color="textTertiary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t(`languages.capability.${capability}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  names: { flex: 1 },
  badgeColumn: { width: sizes.smallIcon },
  legend: {
    marginHorizontal: -spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
