import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The Android foreground service that keeps capture running while a call is in the background. */
export interface Spec extends TurboModule {
  /**
   * Call while the app is visible and holds the microphone permission, and the camera permission
   * if `hasVideo` is true. Otherwise it rejects with the code `call_service_failed`.
   */
  startService(hasVideo: boolean): Promise<void>;
  stopService(): void;
}

/** Null on iOS, where the `audio` background mode keeps a call running. */
export default TurboModuleRegistry.get<Spec>('TolkaCallService');
