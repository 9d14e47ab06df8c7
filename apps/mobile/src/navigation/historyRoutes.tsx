import { OfflineHistoryProvider } from '../history/OfflineHistoryProvider';
import { HistoryScreen } from '../screens/HistoryScreen';
import { PhrasebookScreen } from '../screens/PhrasebookScreen';
import { SessionDetailScreen } from '../screens/SessionDetailScreen';
import type { FeatureRoutes } from './types';

export type HistoryParamList = {
  History: undefined;
  Phrasebook: undefined;
  SessionDetail: { sessionId: string };
};

export const historyRoutes: FeatureRoutes<HistoryParamList> = {
  screens: {
    History: { component: HistoryScreen },
    Phrasebook: { component: PhrasebookScreen },
    SessionDetail: { component: SessionDetailScreen },
  },
  Provider: OfflineHistoryProvider,
};
