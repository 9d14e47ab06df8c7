import { useTranslation } from 'react-i18next';

import { createOrganization, renameOrganization } from '../protocol/sdk.gen';
import { zOrganizationProfile } from '../protocol/zod.gen';
import { OrganizationFieldSheet } from './OrganizationFieldSheet';

function parseName(input: string): string | null {
  return zOrganizationProfile.shape.name.safeParse(input.trim()).data ?? null;
}

/** Renames the organization if `currentName` is given, and creates one otherwise. */
export function NameSheet({ currentName, onClose }: { currentName?: string; onClose: () => void }) {
  const { t } = useTranslation();
  const saveProfile = currentName ? renameOrganization : createOrganization;
  return (
    <OrganizationFieldSheet
      title={t(currentName ? 'organization.rename' : 'organization.create.action')}
      submitLabel={t(currentName ? 'common.save' : 'organization.create.submit')}
      field={{ label: t('organization.name.label'), autoCapitalize: 'words' }}
      initialValue={currentName}
      parseValue={parseName}
      invalidMessage={t('organization.name.invalid')}
      saveValue={name => saveProfile({ body: { name } })}
      onClose={onClose}
    />
  );
}
