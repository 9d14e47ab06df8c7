import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeApi/server';
import { en } from '../../src/i18n/en';
import { createAudio, createEnded, createPartial, createSegment, SESSION_ID } from './fixtures';
import { endOpenStream, renderSpeechScreen } from './renderSpeechScreen';

const SPANISH_VOICE = { id: 'es', language: 'es-ES', requiresNetwork: false, isEnhanced: false };
const segments = [createSegment()];

/** Activates a talk button as a screen reader does. */
async function activateButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

async function speakEnglish({ emitAudio }: { emitAudio(audio: string): Promise<void> }) {
  await activateButton('Speak English');
  await emitAudio(createAudio(900));
  await activateButton('Finish speaking English');
}

async function typeSpanish(text: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: 'Type in Spanish' }));
  await fireEvent.changeText(screen.getByLabelText('What do you want to say?'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Translate' }));
}

describe('a spoken turn', () => {
  afterEach(endOpenStream);

  it('shows the translations of its segments as one text', async () => {
    const second = createSegment({ index: 1, sourceText: 'Thanks.', translatedText: 'Gracias.' });

    await speakEnglish(await renderSpeechScreen('Voice', { segments: [createSegment(), second] }));

    expect(await screen.findByText('Buenos días. Gracias.')).toBeOnTheScreen();
  });

  it('continues the session in the opposite direction', async () => {
    const context = await renderSpeechScreen('Voice', { segments });
    await speakEnglish(context);

    await activateButton('Speak Spanish');
    await context.emitAudio(createAudio(900));

    expect(context.api.getEventPayloads('stream:start')[1]).toEqual({
      mode: 'voice',
      sourceLang: 'es',
      targetLang: 'en',
      sessionId: SESSION_ID,
    });
  });

  it('warns when the numbers of any segment changed', async () => {
    const changedSegment = createSegment({ index: 1, valuesPreserved: false });

    await speakEnglish(
      await renderSpeechScreen('Voice', { segments: [...segments, changedSegment] })
    );

    expect(await screen.findByText(en.translation.valuesDiffer)).toBeOnTheScreen();
  });

  it('reports silence', async () => {
    await speakEnglish(await renderSpeechScreen('Voice'));

    expect(await screen.findByText(/didn’t hear any speech/)).toBeOnTheScreen();
  });

  it('is translated when a phone call interrupts it', async () => {
    const { microphone, emitAudio } = await renderSpeechScreen('Voice', { segments });
    await activateButton('Speak English');
    await emitAudio(createAudio(900));

    await act(() => microphone.interrupt());

    expect(await screen.findByText('Buenos días.')).toBeOnTheScreen();
  });

  it('keeps its partial caption when the stream fails', async () => {
    const { api, emitAudio } = await renderSpeechScreen('Voice');
    await activateButton('Speak English');
    await emitAudio(createAudio(900));
    api.emit('stream:partial', createPartial({ translatedText: 'Buenos' }));

    api.emit('stream:ended', createEnded({ reason: 'engine_failed' }));

    await screen.findByText(/Recording stopped/);
    expect(await screen.findByText('Buenos')).toBeOnTheScreen();
  });

  it('closes the microphone when the server refuses the stream', async () => {
    const error = { code: 'speech_capacity_exceeded', message: '' };
    const { microphone } = await renderSpeechScreen('Voice', {
      events: { 'stream:start': () => ({ error }) },
    });

    await activateButton('Speak English');

    await screen.findByText(/very busy/);
    expect(microphone.isRecording()).toBe(false);
  });

  it('links to the system settings when the permission is refused', async () => {
    const permissions = { request: async () => 'denied' as const, openSettings: jest.fn() };
    await renderSpeechScreen('Voice', { services: { permissions } });
    await activateButton('Speak English');

    await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(permissions.openSettings).toHaveBeenCalled();
  });

  it('no longer reports a refused permission after a visit to the system settings', async () => {
    const permissions = { request: async () => 'denied' as const, openSettings: async () => {} };
    await renderSpeechScreen('Voice', { services: { permissions } });
    await activateButton('Speak English');

    await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(await screen.findByText('Talk it through')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  afterEach(endOpenStream);

  it('uses the device voice for the target language', async () => {
    const context = await renderSpeechScreen('Voice', { segments, voices: [SPANISH_VOICE] });

    await speakEnglish(context);

    await waitFor(() =>
      expect(context.speechOutput.speak).toHaveBeenCalledWith(
        'Buenos días.',
        SPANISH_VOICE,
        expect.anything()
      )
    );
  });

  it('uses server audio for a healthcare account whose device voice needs the network', async () => {
    const context = await renderSpeechScreen('Voice', {
      segments,
      me: { accountType: 'healthcare' },
      voices: [{ ...SPANISH_VOICE, requiresNetwork: true }],
    });

    await speakEnglish(context);

    await waitFor(() => expect(context.speechOutput.playWav).toHaveBeenCalled());
    expect(context.speechOutput.speak).not.toHaveBeenCalled();
  });

  it('uses server audio when the device voice fails', async () => {
    const context = await renderSpeechScreen('Voice', { segments, voices: [SPANISH_VOICE] });
    context.speechOutput.speak.mockRejectedValue(new Error('The engine is not ready'));

    await speakEnglish(context);

    await waitFor(() => expect(context.speechOutput.playWav).toHaveBeenCalled());
  });

  it('stops when the next recording starts', async () => {
    const context = await renderSpeechScreen('Voice', { segments });
    await speakEnglish(context);
    await waitFor(() => expect(context.speechOutput.isPlaying()).toBe(true));

    await activateButton('Speak Spanish');
    await context.emitAudio(createAudio(900));

    expect(context.speechOutput.isPlaying()).toBe(false);
  });

  it('waits for Play again when reading aloud is off', async () => {
    const context = await renderSpeechScreen('Voice', { segments });
    await userEvent.press(await screen.findByLabelText('Don’t read translations aloud'));
    await speakEnglish(context);

    await userEvent.press(await screen.findByRole('button', { name: 'Play again' }));

    await waitFor(() => expect(context.speechOutput.playWav).toHaveBeenCalledTimes(1));
  });

  it('plays the translation from the full-screen view', async () => {
    const context = await renderSpeechScreen('Voice', { segments });
    await userEvent.press(await screen.findByLabelText('Don’t read translations aloud'));
    await speakEnglish(context);
    await userEvent.press(await screen.findByRole('button', { name: 'Show full screen' }));

    await userEvent.press(screen.getByRole('button', { name: 'Listen to the translation' }));

    await waitFor(() => expect(context.speechOutput.playWav).toHaveBeenCalledTimes(1));
  });
});

describe('a side without a recogniser', () => {
  const spanish = { speechIn: false };

  it('types its turn', async () => {
    const segment = createSegment({ sourceText: 'Gracias', translatedText: 'Thank you' });
    const body = { sessionId: SESSION_ID, segment, tokensUsed: 1 };
    await renderSpeechScreen('Voice', { spanish, routes: { 'POST /speech/turns': { body } } });

    await typeSpanish('Gracias');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  it('shows its turn after the other side was refused the microphone', async () => {
    const segment = createSegment({ sourceText: 'Gracias', translatedText: 'Thank you' });
    await renderSpeechScreen('Voice', {
      spanish,
      routes: { 'POST /speech/turns': { body: { sessionId: SESSION_ID, segment, tokensUsed: 1 } } },
      services: { permissions: { request: async () => 'denied', openSettings: jest.fn() } },
    });
    await activateButton('Speak English');
    await screen.findByRole('button', { name: 'Open settings' });

    await typeSpanish('Gracias');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });

  it('explains an over-long paste instead of cutting it', async () => {
    await renderSpeechScreen('Voice', { spanish });
    await userEvent.press(await screen.findByRole('button', { name: 'Type in Spanish' }));

    await userEvent.paste(screen.getByLabelText('What do you want to say?'), 'a'.repeat(5002));

    expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  });

  it('keeps its text for later when the pack offer is declined', async () => {
    const routes = { 'POST /speech/turns': createErrorResponse(402, 'insufficient_tokens') };
    await renderSpeechScreen('Voice', { spanish, routes });
    await typeSpanish('Gracias');

    await screen.findByText('Not enough tokens');
    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
    await userEvent.press(
      await screen.findByRole('button', { name: 'Type in Spanish', disabled: false })
    );

    expect(screen.getByDisplayValue('Gracias')).toBeOnTheScreen();
  });

  it('keeps its text when the translation fails', async () => {
    const routes = { 'POST /speech/turns': createErrorResponse(500, 'internal_error') };
    await renderSpeechScreen('Voice', { spanish, routes });

    await typeSpanish('Gracias');

    await screen.findByText(/went wrong/);
    expect(screen.getByDisplayValue('Gracias')).toBeOnTheScreen();
  });
});

it('explains an unapproved pair and disables recording', async () => {
  await renderSpeechScreen('Voice', { spanish: { textTarget: false, awaitingApproval: true } });

  await screen.findByText('English to Spanish isn’t approved for clinical use');
  expect(screen.getByRole('button', { name: 'Speak English' })).toBeDisabled();
});
