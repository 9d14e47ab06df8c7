import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Hides the app's content in the app switcher. On Android it also blocks screenshots and screen
   * recording. Off at every launch.
   */
  setEnabled(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TolkaScreenPrivacy');
