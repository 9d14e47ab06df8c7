import { useMutation, useQuery } from '@tanstack/react-query';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useErrorToast } from '../components/useErrorToast';
import { useServices } from '../native/services';
import { createUnlockKey } from '../protocol/sdk.gen';
import { useAccount } from '../state/account';
import { usePreference } from '../state/preferences';

const isEnabledSchema = z.boolean();

/** Returns null on a phone without enrolled biometrics. */
export function useBiometricUnlock() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { userId } = useAccount();
  const showErrorToast = useErrorToast();
  const [isEnabled, setIsEnabled] = usePreference('biometricUnlock', isEnabledSchema, false);
  const type = useQuery({ queryKey: ['biometryType'], queryFn: () => biometrics.getType() }).data;
  const prompt = { title: t('healthcare.biometrics.prompt'), cancel: t('common.cancel') };

  const change = useMutation({
    async mutationFn(shouldEnable: boolean) {
      if (!shouldEnable) {
        await biometrics.removeSecret(userId);
        return false;
      }
      const { unlockKey } = (await createUnlockKey()).data;
      return biometrics.saveSecret(userId, unlockKey, prompt);
    },
    onSuccess: result => setIsEnabled(result),
    onError: showErrorToast,
  });

  if (!type) {
    return null;
  }
  return {
    name: t(`healthcare.biometrics.${type}`),
    icon: type === 'faceId' ? ScanFace : Fingerprint,
    isEnabled,
    isChanging: change.isPending,
    setEnabled: (shouldEnable: boolean) => change.mutate(shouldEnable),
    readUnlockKey: () => biometrics.readSecret(userId, prompt),
  };
}
