import { RoomScreen } from '../screens/RoomScreen';
import { RoomsScreen } from '../screens/RoomsScreen';
import type { FeatureRoutes } from './types';

export type RoomsParamList = {
  Rooms: undefined;
  Room: { code: string };
};

export const roomsRoutes: FeatureRoutes<RoomsParamList> = {
  screens: {
    Rooms: { component: RoomsScreen },
    Room: { component: RoomScreen, options: { gestureEnabled: false } },
  },
};
