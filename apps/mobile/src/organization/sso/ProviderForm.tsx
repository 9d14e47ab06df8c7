import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../api/errors';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { Banner, Button, Text, TextField } from '../../design';
import { configureSsoMutation } from '../../protocol/@tanstack/react-query.gen';
import type { SsoSetup } from '../../protocol/types.gen';
import { refreshOrganization } from '../useOrganization';
import { CopyField } from './CopyField';

const FIELD_NAMES = ['issuer', 'clientId', 'clientSecret'] as const;

export function ProviderForm({ setup, onClose }: { setup: SsoSetup; onClose: () => void }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const { connection } = setup;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const savedValues = {
    issuer: connection?.issuer ?? '',
    clientId: connection?.clientId ?? '',
    clientSecret: '',
  };
  const [values, setValues] = useState(savedValues);
  const saving = useMutation({
    ...configureSsoMutation(),
    onSuccess: () => refreshOrganization(queryClient).then(onClose),
  });

  useDiscardGuard(
    FIELD_NAMES.some(name => values[name] !== savedValues[name]),
    { title: t('sso.provider.discardTitle'), confirmLabel: t('sso.provider.discard') }
  );

  const validity = {
    issuer: /^https?:\/\/\S+$/i.test(values.issuer.trim()),
    clientId: values.clientId.trim() !== '',
    clientSecret: values.clientSecret.trim() !== '' || connection !== null,
  };

  function submitForm(): void {
    setIsSubmitted(true);
    if (Object.values(validity).every(Boolean)) {
      saving.mutate({ body: { ...values, clientSecret: values.clientSecret.trim() || null } });
    }
  }

  return (
    <>
      <Text variant="meta" color="textSecondary">
        {t('sso.provider.message')}
      </Text>
      <CopyField label={t('sso.provider.callbackUrl')} value={setup.callbackUrl} />
      {FIELD_NAMES.map(name => (
        <TextField
          key={name}
          label={t(`sso.provider.${name}.label`)}
          hint={connection ? t(`sso.provider.${name}.editHint`) : undefined}
          error={isSubmitted && !validity[name] ? t(`sso.provider.${name}.invalid`) : null}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          inputMode={name === 'issuer' ? 'url' : 'text'}
          secureTextEntry={name === 'clientSecret'}
          value={values[name]}
          onChangeText={text => setValues(current => ({ ...current, [name]: text }))}
        />
      ))}
      {saving.error && <Banner tone="error" message={getErrorMessage(saving.error)} />}
      <Button label={t('sso.provider.save')} loading={saving.isPending} onPress={submitForm} />
      {connection && <Button compact variant="text" label={t('common.cancel')} onPress={onClose} />}
    </>
  );
}
