import { useTranslation } from 'react-i18next';

import { Button, Row } from '../design';
import { useServices } from '../native/services';
import { useErrorToast } from './useErrorToast';

/** The stores require both links where a subscription is sold. A debug build may have neither. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { links, legalUrls } = useServices();
  const showError = useErrorToast();
  return (
    <Row wrap gap="xs" justify="center">
      {(['termsOfUse', 'privacyPolicy'] as const)
        .filter(name => legalUrls[name] !== '')
        .map(name => (
          <Button
            key={name}
            compact
            variant="text"
            label={t(`common.${name}`)}
            onPress={() => links.openUrl(legalUrls[name]).catch(showError)}
          />
        ))}
    </Row>
  );
}
