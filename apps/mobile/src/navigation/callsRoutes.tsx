import Phone from 'lucide-react-native/icons/phone';

import { CallProvider } from '../calls/CallProvider';
import { useMissedCallCount } from '../calls/useRecentCalls';
import { CallScreen } from '../screens/CallScreen';
import { CallsScreen } from '../screens/CallsScreen';
import type { FeatureRoutes } from './types';

/** Open `Call` with `useCalls().startCall`. */
export type CallsParamList = {
  Call: undefined;
};

export const callsRoutes: FeatureRoutes<CallsParamList> = {
  screens: {
    Call: { component: CallScreen, options: { animation: 'fade', gestureEnabled: false } },
  },
  tab: {
    name: 'Calls',
    component: CallsScreen,
    icon: Phone,
    labelKey: 'calls.title',
    useBadgeCount: useMissedCallCount,
  },
  Provider: CallProvider,
};
