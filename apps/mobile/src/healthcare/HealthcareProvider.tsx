import { useEffect, type PropsWithChildren } from 'react';

import { ScreenNoticeContext } from '../design';
import { useServices } from '../native/services';
import { DeviceAuditProvider } from './DeviceAuditProvider';
import { IdleLockGate } from './IdleLockGate';
import { MachineTranslationNotice } from './MachineTranslationNotice';
import { useIsHealthcare } from './useIsHealthcare';

const NOTICE = <MachineTranslationNotice />;

export function HealthcareProvider({ children }: PropsWithChildren) {
  const { screenPrivacy } = useServices();
  const isHealthcare = useIsHealthcare();

  useEffect(() => {
    if (!isHealthcare) {
      return undefined;
    }
    screenPrivacy.setEnabled(true);
    return () => screenPrivacy.setEnabled(false);
  }, [isHealthcare, screenPrivacy]);

  return (
    <IdleLockGate>
      <DeviceAuditProvider>
        <ScreenNoticeContext value={isHealthcare ? NOTICE : null}>{children}</ScreenNoticeContext>
      </DeviceAuditProvider>
    </IdleLockGate>
  );
}
