import { useState } from 'react';

import { useIsOnline } from '../state/connectivity';
import { useLanguages } from '../translation/useLanguages';
import type { SideProps } from './SideLabel';
import { TalkButton } from './TalkButton';
import { TypeButton } from './TypeButton';
import { TypeSheet } from './TypeSheet';
import type { Direction, useConversation } from './useConversation';
import { useLanguageSupport } from './useLanguageSupport';

interface SideButtonProps extends Direction, Pick<SideProps, 'tone' | 'orbSize' | 'isInline'> {
  conversation: ReturnType<typeof useConversation>;
}

/** Starts one side's turn: by voice if the server recognises `sourceLang`, otherwise by keyboard. */
export function SideButton({
  conversation,
  tone,
  orbSize,
  isInline,
  ...direction
}: SideButtonProps) {
  const { sourceLang, targetLang } = direction;
  const { openTurn, stream } = conversation;
  const { getLanguage, getLanguageName } = useLanguages();
  const { translationNotice } = useLanguageSupport(sourceLang, targetLang);
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const language = getLanguage(sourceLang);
  const isRecording = openTurn?.status === 'listening' && openTurn.sourceLang === sourceLang;
  const canStart = openTurn === null && isOnline && translationNotice === null;
  const side: SideProps = {
    lang: sourceLang,
    languageName: getLanguageName(sourceLang),
    nativeName: language?.nativeName ?? getLanguageName(sourceLang),
    tone,
    orbSize,
    isInline,
    disabled: !isRecording && !canStart,
  };

  if (language?.speechIn) {
    return (
      <TalkButton
        {...side}
        isRecording={isRecording}
        level={stream.level}
        onStart={() => void conversation.recordTurn(direction)}
        onStop={stream.stop}
      />
    );
  }
  return (
    <>
      <TypeButton {...side} onPress={() => setIsSheetVisible(true)} />
      <TypeSheet
        lang={sourceLang}
        visible={isSheetVisible}
        onVisibleChange={setIsSheetVisible}
        onSubmit={text => conversation.submitText(direction, text)}
      />
    </>
  );
}
