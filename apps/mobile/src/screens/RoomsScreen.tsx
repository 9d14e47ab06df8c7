import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useErrorToast } from '../components/useErrorToast';
import { Button, HeaderPill, Introduction, Panel, Screen, TextField } from '../design';
import { OwnLanguageChip } from '../meetings/OwnLanguageChip';
import type { ScreenProps } from '../navigation/types';
import { createRoomMutation } from '../protocol/@tanstack/react-query.gen';
import { RejoinableRooms } from '../rooms/RejoinableRooms';
import { normalizeRoomCode, ROOM_CODE_LENGTH } from '../rooms/roomCode';

export function RoomsScreen({ navigation }: ScreenProps<'Rooms'>) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const [input, setInput] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const creation = useMutation({
    ...createRoomMutation(),
    onSuccess: room => navigation.navigate('Room', { code: room.code }),
    onError: showErrorToast,
  });
  const code = normalizeRoomCode(input);
  const isCodeComplete = code.length === ROOM_CODE_LENGTH;

  function joinRoom() {
    setIsSubmitted(true);
    if (isCodeComplete) navigation.navigate('Room', { code });
  }

  return (
    <Screen
      title={t('rooms.title')}
      onBack={navigation.goBack}
      actions={
        <HeaderPill>
          <OwnLanguageChip />
        </HeaderPill>
      }
    >
      <Introduction icon={Users} title={t('rooms.headline')} message={t('rooms.introduction')} />
      <Panel>
        <TextField
          label={t('rooms.code')}
          placeholder={t('rooms.codePlaceholder')}
          variant="translation"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          value={input}
          error={isSubmitted && !isCodeComplete ? t('rooms.codeIncomplete') : null}
          onChangeText={setInput}
          onSubmitEditing={joinRoom}
          style={styles.code}
        />
        <Button label={t('rooms.join')} onPress={joinRoom} />
      </Panel>
      <Button
        variant="tonal"
        icon={Plus}
        label={t('rooms.create')}
        loading={creation.isPending}
        onPress={() => creation.mutate({})}
      />
      <RejoinableRooms />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
