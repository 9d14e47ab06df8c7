import { screen, waitFor } from '@testing-library/react-native';

import { en } from '../../src/i18n/en';
import { enqueuePlayback } from '../../src/voice/playbackQueue';
import { pressButton } from '../support/interactions';
import { createAudio, createEnded, createPartial, createSegment, STREAM_ID } from './fixtures';
import { endOpenStream, renderSpeechScreen } from './renderSpeechScreen';

async function startCaptions() {
  const context = await renderSpeechScreen('Captions');
  await pressButton('Start captions');
  await context.emitAudio(createAudio(900));
  return context;
}

describe('a recording', () => {
  afterEach(endOpenStream);

  it('shows a partial translation while the user talks', async () => {
    const { api } = await startCaptions();

    api.emit('stream:partial', createPartial({ translatedText: 'Buenos' }));

    expect(await screen.findByText('Buenos')).toBeOnTheScreen();
  });

  it('warns when the numbers of a caption changed', async () => {
    const { api } = await startCaptions();

    api.emit('stream:final', {
      streamId: STREAM_ID,
      segment: createSegment({ valuesPreserved: false }),
    });

    expect(await screen.findByText(en.translation.valuesDiffer)).toBeOnTheScreen();
  });

  it('shows the tokens used', async () => {
    const { api } = await startCaptions();

    api.emit('stream:usage', { streamId: STREAM_ID, tokensUsed: 23, remainingSeconds: null });

    expect(await screen.findByText('23 tokens')).toBeOnTheScreen();
  });

  it('warns before the balance runs out', async () => {
    const { api } = await startCaptions();

    api.emit('stream:usage', { streamId: STREAM_ID, tokensUsed: 1, remainingSeconds: 18 });

    expect(await screen.findByText('Your tokens run out in about 18 seconds.')).toBeOnTheScreen();
  });

  it('keeps the transcript when the balance runs out', async () => {
    const { api } = await startCaptions();
    api.emit('stream:final', { streamId: STREAM_ID, segment: createSegment() });

    api.emit('stream:ended', createEnded({ reason: 'insufficient_tokens' }));

    await screen.findByText('Not enough tokens');
    await pressButton('Close');

    await screen.findByText(/your tokens ran out/);
    expect(screen.getByText('Buenos días.')).toBeOnTheScreen();
  });

  it('leaves no transcript behind Session detail', async () => {
    const { api } = await startCaptions();
    api.emit('stream:final', { streamId: STREAM_ID, segment: createSegment() });
    api.emit('stream:ended', createEnded({ segmentCount: 1 }));

    await pressButton('View in History');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeVisible();
  });

  it('keeps the display awake only while recording', async () => {
    const { services } = await startCaptions();
    expect(services.keepAwake.setEnabled).toHaveBeenLastCalledWith(true);

    await pressButton('Stop');

    await waitFor(() => expect(services.keepAwake.setEnabled).toHaveBeenLastCalledWith(false));
  });

  it('stops the stream when the user leaves the screen', async () => {
    const { api } = await startCaptions();

    await pressButton('Back');

    await waitFor(() => expect(api.getEventPayloads('stream:stop')).toHaveLength(1));
  });

  it('sends silence while the app plays speech', async () => {
    const { api, emitAudio } = await startCaptions();
    let finishPlayback = () => {};
    const play = () => new Promise<void>(resolve => (finishPlayback = resolve));
    enqueuePlayback({ id: 'reply', ownerId: 'room', play });

    await emitAudio(createAudio(900));
    finishPlayback();

    expect(api.getEventPayloads('stream:audio')).toMatchObject([
      { audio: createAudio(900) },
      { audio: createAudio(0) },
    ]);
  });

  it('requests no translation for Transcribe', async () => {
    const { api, emitAudio } = await renderSpeechScreen('Transcribe');

    await pressButton('Start transcribing');
    await emitAudio(createAudio(900));

    expect(api.getEventPayloads('stream:start')).toEqual([
      { mode: 'transcription', sourceLang: 'en', targetLang: null },
    ]);
  });
});

it('explains a missing recogniser and disables recording', async () => {
  await renderSpeechScreen('Captions', { english: { speechIn: false } });

  await screen.findByText('Tolka can’t listen to English');
  expect(screen.getByRole('button', { name: 'Start captions' })).toBeDisabled();
});
