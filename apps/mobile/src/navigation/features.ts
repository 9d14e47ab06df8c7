import { assistantRoutes } from './assistantRoutes';
import { billingRoutes } from './billingRoutes';
import { callsRoutes } from './callsRoutes';
import { dictationRoutes } from './dictationRoutes';
import { filesRoutes } from './filesRoutes';
import { healthcareRoutes } from './healthcareRoutes';
import { historyRoutes } from './historyRoutes';
import { messagesRoutes } from './messagesRoutes';
import { organizationRoutes } from './organizationRoutes';
import { roomsRoutes } from './roomsRoutes';
import { settingsRoutes } from './settingsRoutes';
import { translationRoutes } from './translationRoutes';
import { voiceRoutes } from './voiceRoutes';

/** Tabs appear in this order. Providers nest in this order, the first outermost. */
export const features = [
  // Outermost, so that the Idle lock covers the overlays of the other providers.
  healthcareRoutes,
  translationRoutes,
  callsRoutes,
  messagesRoutes,
  assistantRoutes,
  billingRoutes,
  dictationRoutes,
  filesRoutes,
  historyRoutes,
  organizationRoutes,
  roomsRoutes,
  settingsRoutes,
  voiceRoutes,
];
