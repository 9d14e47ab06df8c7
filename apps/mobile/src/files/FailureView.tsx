import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { ApiError, useErrorMessage } from '../api/errors';
import { usePackOffer } from '../billing/packOffer';
import { Button, Chip, EmptyState, Screen } from '../design';
import type { PackOfferReason } from '../state/packOfferStore';
import { LanguagePairBar } from '../translation/LanguagePairBar';
import type { LanguageCapability } from '../translation/useLanguages';

const OFFER_BY_CODE: Record<string, Extract<PackOfferReason, 'tokens' | 'storage'>> = {
  out_of_tokens: 'tokens',
  out_of_storage: 'storage',
  storage_full: 'storage',
};
const LANGUAGE_CODES = new Set([
  'already_in_target_language',
  'engine_not_approved',
  'font_unavailable',
  'language_pair_unavailable',
  // OCR reads nothing in another script than that of the source language.
  'no_text_found',
  'not_translated',
  'ocr_unavailable',
  'source_language_unclear',
  'unsupported_pair',
]);
/** Sending the same file again cannot succeed after these. */
const PERMANENT_CODES = new Set([
  'damaged_file',
  'file_too_large',
  'not_found',
  'password_protected',
  'too_many_pages',
  'too_many_pixels',
  'too_much_content',
  'unsupported_file',
]);

interface FailureViewProps {
  title: string;
  /** An API error code or a job's failure code. */
  code: string;
  isRefunded: boolean;
  sourceCapability?: LanguageCapability;
  restartLabel: string;
  onBack: () => void;
  onRestart: () => void;
  /** Absent when the file is no longer on the phone. */
  onRetry?: () => void;
}

export function FailureView(props: FailureViewProps) {
  const { title, code, isRefunded, sourceCapability, restartLabel, onBack, onRestart, onRetry } =
    props;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const openPackOffer = usePackOffer();
  const offer = OFFER_BY_CODE[code];
  const isCancelled = code === 'cancelled';
  const canRetry = onRetry !== undefined && !PERMANENT_CODES.has(code);

  async function buyAndRetry(reason: PackOfferReason) {
    if (await openPackOffer(reason)) {
      onRetry?.();
    }
  }

  const footer = (
    <>
      {canRetry && LANGUAGE_CODES.has(code) && (
        <LanguagePairBar sourceCapability={sourceCapability} />
      )}
      {offer && <Button label={t(`files.buy.${offer}`)} onPress={() => buyAndRetry(offer)} />}
      {canRetry && !offer && <Button label={t('common.retry')} onPress={onRetry} />}
      <Button
        variant={canRetry || offer ? 'outline' : 'primary'}
        label={restartLabel}
        onPress={onRestart}
      />
    </>
  );

  return (
    <Screen title={title} onBack={onBack} footer={footer}>
      <EmptyState
        icon={isCancelled ? Ban : CircleAlert}
        tone={isCancelled ? 'neutral' : 'error'}
        title={t(isCancelled ? 'files.cancelledTitle' : 'files.failedTitle')}
        message={getErrorMessage(new ApiError(code))}
      >
        {isRefunded && <Chip icon={Undo} tone="success" label={t('files.refunded')} />}
      </EmptyState>
    </Screen>
  );
}
