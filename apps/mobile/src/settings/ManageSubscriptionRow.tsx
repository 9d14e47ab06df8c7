import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '../design';
import { useServices } from '../native/services';

export function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const { billing, links } = useServices();
  return (
    <ListRow
      icon={CreditCard}
      title={t('settings.plan.manage')}
      subtitle={t('settings.plan.manageHint')}
      trailing={<Icon icon={ExternalLink} color="textTertiary" size={18} />}
      onPress={() => links.openUrl(billing.subscriptionsUrl)}
    />
  );
}
