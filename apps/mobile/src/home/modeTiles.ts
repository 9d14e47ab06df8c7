import type { SessionMode } from '../protocol/types.gen';
import type { ScreenProps } from '../navigation/types';

type Navigation = Pick<ScreenProps<'Tabs'>['navigation'], 'navigate'>;

interface ModeTile {
  mode: SessionMode;
  open: (navigation: Navigation) => void;
}

/** Home's tiles, in display order. Each takes its icon and name from its session mode. */
export const modeTiles: ModeTile[] = [
  { mode: 'voice', open: navigation => navigation.navigate('Voice') },
  { mode: 'stream', open: navigation => navigation.navigate('Captions') },
  { mode: 'text', open: navigation => navigation.navigate('Text') },
  { mode: 'image', open: navigation => navigation.navigate('Image') },
  { mode: 'document', open: navigation => navigation.navigate('Document') },
  { mode: 'transcription', open: navigation => navigation.navigate('Transcribe') },
  { mode: 'call', open: navigation => navigation.navigate('Tabs', { screen: 'Calls' }) },
  { mode: 'room', open: navigation => navigation.navigate('Rooms') },
];
