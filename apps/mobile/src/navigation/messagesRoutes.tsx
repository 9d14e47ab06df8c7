import type { FeatureRoutes } from './types';

export type MessagesParamList = Record<never, undefined>;

export const messagesRoutes: FeatureRoutes<MessagesParamList> = {
  screens: {},
};
