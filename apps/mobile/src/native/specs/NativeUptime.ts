import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Unlike `performance.now()`, it counts the time for which the phone sleeps. */
  getMilliseconds(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TolkaUptime');
