import type { ParseKeys } from 'i18next';

import type { ScreenProps } from '../navigation/types';
import type { SessionMode } from '../protocol/types.gen';

interface SessionLink {
  labelKey: ParseKeys;
  open: (
    navigation: Pick<ScreenProps<'Tabs'>['navigation'], 'navigate'>,
    sessionId: string
  ) => void;
}

/** The screen of its own, if any, that Session detail offers to open for each mode. */
export const sessionLinks: Partial<Record<SessionMode, SessionLink>> = {
  assistant: {
    labelKey: 'assistant.openConversation',
    open: (navigation, sessionId) => navigation.navigate('AssistantChat', { sessionId }),
  },
  document: {
    labelKey: 'history.detail.open.document',
    open: (navigation, jobId) => navigation.navigate('Document', { jobId }),
  },
  image: {
    labelKey: 'history.detail.open.image',
    open: (navigation, jobId) => navigation.navigate('Image', { jobId }),
  },
};
