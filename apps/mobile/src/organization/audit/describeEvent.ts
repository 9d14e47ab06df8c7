import type { TFunction } from 'i18next';

import { en } from '../../i18n/en';
import type { AuditEventView } from '../../protocol/types.gen';

type DescribedOperation = keyof typeof en.audit.operations;

/** The first pattern that matches an operation's name gives the part of the app that it touched. */
const AREA_PATTERNS: [keyof typeof en.audit.areas, RegExp][] = [
  ['organization', /organization|sso|member|admin|audit/],
  ['assistant', /assistant|create_report/],
  ['calls', /call|room|meeting|ice_configuration/],
  ['messages', /msg:|message|conversation/],
  ['contacts', /contact|block/],
  ['files', /file/],
  ['dictation', /dictation|overlay/],
  ['speech', /stream:|speech/],
  ['translation', /translation|glossary/],
  ['history', /session|history|phrasebook|segment|speaker/],
  ['billing', /token|ledger|usage|trial|purchase/],
];

function isDescribed(operation: string): operation is DescribedOperation {
  return Object.hasOwn(en.audit.operations, operation);
}

export function describeEvent(
  t: TFunction,
  { action, operation, targetUser }: AuditEventView
): string {
  if (isDescribed(operation)) {
    return t(`audit.operations.${operation}`, {
      name: targetUser?.displayName ?? t('audit.someone'),
    });
  }
  const area = AREA_PATTERNS.find(([, pattern]) => pattern.test(operation))?.[0];
  const actionName = t(`audit.actions.${action}`);
  return area ? `${actionName} · ${t(`audit.areas.${area}`)}` : actionName;
}
