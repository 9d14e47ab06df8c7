import { act, screen } from '@testing-library/react-native';
import { createStore, useStore } from 'zustand';

import { CaptionList } from '../../src/voice/CaptionList';
import { createFinalCaption, reduceCaptions, type Caption } from '../../src/voice/captions';
import { renderComponent } from '../support/render';
import { createPartial, createSegment } from './fixtures';

const SEGMENT_COUNT = 1000;

it('re-renders one row when a caption of a 1,000-segment transcript changes', async () => {
  // Only a row that renders reads its caption's translation.
  const renderedIndexes = new Set<number>();
  const finalCaptions = Array.from({ length: SEGMENT_COUNT }, (_, index): Caption => {
    const caption = createFinalCaption(createSegment({ index }));
    return {
      ...caption,
      get translation() {
        renderedIndexes.add(index);
        return caption.translation;
      },
    };
  });
  const store = createStore(() => ({ captions: finalCaptions }));
  const Transcript = () => <CaptionList {...useStore(store)} sourceLang="en" targetLang="es" />;

  async function updateOpenCaption(translatedText: string) {
    const partial = createPartial({ index: SEGMENT_COUNT, translatedText });
    const captions = reduceCaptions(store.getState().captions, { type: 'partial', partial });
    await act(() => store.setState({ captions }));
    await screen.findByText(translatedText);
  }

  await renderComponent(<Transcript />);
  await screen.findAllByText('Buenos días.');
  await updateOpenCaption('Hasta');
  expect(renderedIndexes.size).toBeGreaterThan(1);
  renderedIndexes.clear();

  await updateOpenCaption('Hasta luego');

  expect([...renderedIndexes]).toEqual([]);
});

it.each([
  ['I have', 'I have pain'],
  ['我胸', '我胸口疼'],
])(
  'joins the stable text %s to its provisional text as it was spaced',
  async (stableText, text) => {
    const partial = createPartial({ text, stableText });
    const captions = reduceCaptions([], { type: 'partial', partial });

    await renderComponent(<CaptionList captions={captions} sourceLang="en" targetLang={null} />);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
);
