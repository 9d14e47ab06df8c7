import type { FeatureRoutes } from './types';

export type VoiceParamList = {
  Voice: undefined;
  Captions: undefined;
  Transcribe: undefined;
};

export const voiceRoutes: FeatureRoutes<VoiceParamList> = {
  screens: {},
};
