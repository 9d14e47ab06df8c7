import type { FeatureRoutes } from './types';

export type FilesParamList = {
  Image: undefined;
  Document: undefined;
};

export const filesRoutes: FeatureRoutes<FilesParamList> = {
  screens: {},
};
