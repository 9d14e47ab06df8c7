import Building from 'lucide-react-native/icons/building';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  IconButton,
  IconTile,
  LIMITED_FONT_SCALE,
  Panel,
  Row,
  spacing,
  Text,
} from '../design';
import type { Account, OrganizationView } from '../protocol/types.gen';
import { NameSheet } from './NameSheet';
import { PlanEndedBanner } from './PlanEndedBanner';

export interface OrganizationProps {
  organization: OrganizationView;
  account: Account;
}

export function OrganizationSummary({ organization, account }: OrganizationProps) {
  const { t, i18n } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Panel style={styles.panel}>
      <Row gap="md">
        <IconTile icon={Building} size={48} />
        <View style={styles.name}>
          <Text role="heading" variant="header" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {organization.name}
          </Text>
          <Text variant="meta" color="textSecondary">
            {t('organization.memberCount', { count: organization.members.length })}
          </Text>
        </View>
        {account.role === 'admin' && (
          <IconButton
            icon={Pencil}
            label={t('organization.rename')}
            onPress={() => setIsRenaming(true)}
            style={styles.renameButton}
          />
        )}
      </Row>
      {organization.isPlanActive ? (
        <Row wrap accessible style={styles.balance}>
          <Text variant="title">
            {account.subscription?.tokenBalance.toLocaleString(i18n.language)}
          </Text>
          <Text color="textSecondary" style={styles.unit}>
            {t('organization.sharedTokens')}
          </Text>
        </Row>
      ) : (
        <PlanEndedBanner ownerId={organization.ownerId} />
      )}
      {organization.isHealthcare && (
        <Row>
          <Badge tone="success" label={t('organization.healthcare')} />
        </Row>
      )}
      {isRenaming && (
        <NameSheet currentName={organization.name} onClose={() => setIsRenaming(false)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  name: { flex: 1 },
  renameButton: { marginHorizontal: -spacing.md },
  balance: { alignItems: 'baseline' },
  unit: { flexShrink: 1 },
});
