import type { FeatureRoutes } from './types';

export type RoomsParamList = {
  Rooms: undefined;
};

export const roomsRoutes: FeatureRoutes<RoomsParamList> = {
  screens: {},
};
