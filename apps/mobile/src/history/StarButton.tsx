import { useMutation, useQueryClient } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../components/useErrorToast';
import { IconButton, useToast, type ColorName } from '../design';
import { getPhrasebookQueryKey } from '../protocol/@tanstack/react-query.gen';
import { starSegment, unstarSegment } from '../protocol/sdk.gen';
import { usePhrasebook } from './usePhrasebook';

interface StarButtonProps {
  sessionId: string;
  segmentIndex: number;
  color?: ColorName;
}

export function StarButton({ sessionId, segmentIndex, color = 'primary' }: StarButtonProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const phrases = usePhrasebook().data?.items ?? [];
  const isStarred = phrases.some(
    phrase => phrase.sessionId === sessionId && phrase.segment.index === segmentIndex
  );

  const { mutate, isPending } = useMutation({
    async mutationFn(shouldStar: boolean) {
      const request = shouldStar ? starSegment : unstarSegment;
      await request({ path: { session_id: sessionId, index: segmentIndex } });
      await queryClient.invalidateQueries({ queryKey: getPhrasebookQueryKey() });
    },
    onSuccess: (_, shouldStar) =>
      showToast(t(shouldStar ? 'history.phrasebook.added' : 'history.phrasebook.removed')),
    onError: showErrorToast,
  });

  return (
    <IconButton
      icon={Star}
      color={color}
      filled={isStarred}
      loading={isPending}
      label={t(isStarred ? 'history.phrasebook.remove' : 'history.phrasebook.add')}
      onPress={() => mutate(!isStarred)}
    />
  );
}
