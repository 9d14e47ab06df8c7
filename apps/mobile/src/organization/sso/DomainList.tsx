import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, IconButton, Row, Text, useConfirm } from '../../design';
import { addSsoDomain, deleteSsoDomain, verifySsoDomain } from '../../protocol/sdk.gen';
import type { SsoDomainView } from '../../protocol/types.gen';
import { OrganizationFieldSheet } from '../OrganizationFieldSheet';
import { useOrganizationAction } from '../useOrganization';
import { CopyField } from './CopyField';

function parseDomain(input: string): string | null {
  const domain = input.trim();
  return /^@?[^\s@/:]+\.[^\s@/:]+$/.test(domain) ? domain : null;
}

function DomainItem({ id, name, isVerified, recordName, recordValue }: SsoDomainView) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const path = { domain_id: id };
  const verification = useOrganizationAction();
  const removal = useOrganizationAction();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sso.domains.removeTitle', { name }),
      message: t('sso.domains.removeMessage'),
      confirmLabel: t('organization.members.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      removal.mutate(() => deleteSsoDomain({ path }));
    }
  }

  return (
    <>
      <Row>
        <View style={styles.name}>
          <Row wrap>
            <Text style={styles.shrink}>{name}</Text>
            <Badge
              tone={isVerified ? 'success' : 'warning'}
              label={t(isVerified ? 'sso.domains.verified' : 'sso.domains.pending')}
            />
          </Row>
        </View>
        <IconButton
          icon={Trash}
          label={t('sso.domains.remove', { name })}
          loading={removal.isPending}
          onPress={confirmRemoval}
        />
      </Row>
      {!isVerified && (
        <>
          <Text variant="meta" color="textSecondary">
            {t('sso.domains.instructions')}
          </Text>
          <CopyField label={t('sso.domains.recordName')} value={recordName} />
          <CopyField label={t('sso.domains.recordValue')} value={recordValue} />
          <Button
            compact
            label={t('sso.domains.verify')}
            loading={verification.isPending}
            onPress={() => verification.mutate(() => verifySsoDomain({ path }))}
          />
        </>
      )}
    </>
  );
}

export function DomainList({ domains }: { domains: SsoDomainView[] }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {domains.map(domain => (
        <DomainItem key={domain.id} {...domain} />
      ))}
      <Button
        compact
        variant={domains.length === 0 ? 'primary' : 'outline'}
        icon={Plus}
        label={t('sso.domains.add')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <OrganizationFieldSheet
          title={t('sso.domains.add')}
          submitLabel={t('common.continue')}
          field={{
            label: t('sso.domains.label'),
            hint: t('sso.domains.hint'),
            autoCapitalize: 'none',
            autoCorrect: false,
            inputMode: 'url',
          }}
          parseValue={parseDomain}
          invalidMessage={t('sso.domains.invalid')}
          saveValue={name => addSsoDomain({ body: { name } })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, shrink: { flexShrink: 1 } });
