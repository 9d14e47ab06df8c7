import type { StreamPartial } from '../../src/protocol/types.gen';
import {
  joinCaptions,
  reduceCaptions,
  type CaptionEvent,
  type FinalSegment,
} from '../../src/voice/captions';
import { createPartial, createSegment } from './fixtures';

function createPartialEvent(overrides: Partial<StreamPartial> = {}): CaptionEvent {
  return { type: 'partial', partial: createPartial(overrides) };
}

function createFinalEvent(overrides: Partial<FinalSegment> = {}): CaptionEvent {
  return { type: 'final', segment: createSegment(overrides) };
}

function applyEvents(...events: CaptionEvent[]) {
  return events.reduce(reduceCaptions, []);
}

describe('reduceCaptions', () => {
  it('splits a partial into stable and provisional text', () => {
    const [caption] = applyEvents(createPartialEvent({ text: 'Is it open', stableText: 'Is it' }));

    expect(caption?.source).toEqual({ stable: 'Is it', provisional: ' open' });
  });

  it('replaces a partial with the final of the same index', () => {
    const captions = applyEvents(createPartialEvent(), createFinalEvent());

    expect(captions).toMatchObject([{ isFinal: true, source: { stable: 'Good morning.' } }]);
  });

  it('ignores a partial that arrives after its final', () => {
    const captions = applyEvents(createFinalEvent());

    expect(reduceCaptions(captions, createPartialEvent())).toBe(captions);
  });

  it('ignores a repeated final', () => {
    expect(applyEvents(createFinalEvent(), createFinalEvent())).toHaveLength(1);
  });

  it('removes the caption of an empty partial', () => {
    const emptyPartial = createPartialEvent({ text: '', stableText: '' });

    expect(applyEvents(createPartialEvent(), emptyPartial)).toEqual([]);
  });

  it('inserts a late final before the captions that follow it', () => {
    const captions = applyEvents(createPartialEvent({ index: 1 }), createFinalEvent({ index: 0 }));

    expect(captions.map(({ index }) => index)).toEqual([0, 1]);
  });
});

describe('joinCaptions', () => {
  it('keeps text stable up to the first provisional word', () => {
    const captions = applyEvents(
      createFinalEvent({ sourceText: 'Hello.' }),
      createPartialEvent({ index: 1, text: 'Is it open', stableText: 'Is' })
    );

    expect(joinCaptions(captions).source).toEqual({ stable: 'Hello. Is', provisional: ' it open' });
  });
});
