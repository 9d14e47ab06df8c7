import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Controls the Android accessibility service that shows the dictation bubble. */
export interface Spec extends TurboModule {
  isServiceEnabled(): Promise<boolean>;
  openAccessibilitySettings(): Promise<void>;
  /** The service runs without JavaScript, so it stores its own API address and credential. */
  saveCredential(apiUrl: string, token: string): Promise<void>;
  /** Deletes the credential and switches the service off in the system settings. */
  disableService(): Promise<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('TolkaDictation');
