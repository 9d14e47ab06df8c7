import { CaptionsScreen } from '../screens/CaptionsScreen';
import { TranscribeScreen } from '../screens/TranscribeScreen';
import { VoiceScreen } from '../screens/VoiceScreen';
import type { FeatureRoutes } from './types';

export type VoiceParamList = {
  Voice: undefined;
  Captions: undefined;
  Transcribe: undefined;
};

export const voiceRoutes: FeatureRoutes<VoiceParamList> = {
  screens: {
    Voice: { component: VoiceScreen },
    Captions: { component: CaptionsScreen },
    Transcribe: { component: TranscribeScreen },
  },
};
