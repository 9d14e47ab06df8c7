import type { FeatureRoutes } from './types';

export type HistoryParamList = {
  History: undefined;
  SessionDetail: { sessionId: string };
};

export const historyRoutes: FeatureRoutes<HistoryParamList> = {
  screens: {},
};
