import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, useErrorMessage } from '../../api/errors';
import { Banner, Button, Text, useToast } from '../../design';
import { formatDate } from '../../i18n/timeFormats';
import { useServices } from '../../native/services';
import { startSsoTest } from '../../protocol/sdk.gen';
import { refreshOrganization } from '../useOrganization';
import { useSsoRedirect } from './useSsoRedirect';

export function ConnectionTest({ testedAt }: { testedAt: string | null }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<Error | null>(null);

  const attempt = useMutation({
    async mutationFn() {
      setError(null);
      const { data } = await startSsoTest({ body: { redirectUri: links.ssoRedirectUri } });
      await links.openUrl(data.authorizationUrl);
    },
    onError: setError,
  });

  useSsoRedirect(parameters => {
    if (!attempt.isSuccess) {
      return;
    }
    attempt.reset();
    refreshOrganization(queryClient);
    if (parameters.has('tested')) {
      showToast(t('sso.test.passed'));
    } else {
      setError(new ApiError(parameters.get('error') ?? 'unknown'));
    }
  });

  return (
    <>
      <Text variant="meta" color="textSecondary">
        {testedAt ? t('sso.test.passedOn', { date: formatDate(testedAt) }) : t('sso.test.message')}
      </Text>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {attempt.isSuccess && <Banner tone="primary" message={t('sso.waiting')} />}
      <Button
        compact
        variant={testedAt ? 'outline' : 'primary'}
        label={t(testedAt ? 'sso.test.again' : 'sso.test.action')}
        loading={attempt.isPending}
        onPress={() => attempt.mutate()}
      />
    </>
  );
}
