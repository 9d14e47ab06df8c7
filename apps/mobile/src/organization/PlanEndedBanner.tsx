import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe } from '../api/useMe';
import { Banner, Button } from '../design';

export function PlanEndedBanner({ ownerId }: { ownerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useMe().data?.id === ownerId;
  return (
    <>
      <Banner tone="warning" message={t('organization.planEnded')} />
      {isOwner && (
        <Button
          compact
          label={t('billing.packs.seePlans')}
          onPress={() => navigation.navigate('PlanPicker')}
        />
      )}
    </>
  );
}
