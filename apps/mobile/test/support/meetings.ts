import type { MeetingCaptionView } from '../../src/protocol/types.gen';

export const MEETING_ID = '00000000-0000-4000-8000-0000000000a1';
export const PEER = {
  id: '00000000-0000-4000-8000-0000000000b2',
  displayName: 'Beto',
  language: 'es',
};

export function createCaption(index: number, text = `Caption ${index}`): MeetingCaptionView {
  return {
    meetingId: MEETING_ID,
    index,
    speaker: { id: PEER.id, name: PEER.displayName },
    lang: 'en',
    text,
    sourceLang: 'es',
    sourceText: 'Hola',
    valuesPreserved: true,
    createdAt: '2027-01-01T00:00:00Z',
  };
}
