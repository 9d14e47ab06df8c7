import { DocumentScreen } from '../screens/DocumentScreen';
import { ImageScreen } from '../screens/ImageScreen';
import type { FeatureRoutes } from './types';

/** `jobId` opens an existing job. It equals the ID of the job's Session. */
export type FilesParamList = {
  Image: { jobId: string } | undefined;
  Document: { jobId: string } | undefined;
};

export const filesRoutes: FeatureRoutes<FilesParamList> = {
  screens: {
    Image: { component: ImageScreen },
    Document: { component: DocumentScreen },
  },
};
