import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

function readPackageFile(packageName: string, path: string): string {
  return readFileSync(join(dirname(require.resolve(`${packageName}/package.json`)), path), 'utf8');
}

describe('the installed react-native-audio-record', () => {
  const packageName = 'react-native-audio-record';

  it('writes no file on Android', () => {
    const path = 'android/src/main/java/com/goodatlas/audiorecord/RNAudioRecordModule.java';

    expect(readPackageFile(packageName, path)).not.toContain('java.io');
  });

  it('writes no file on iOS', () => {
    expect(readPackageFile(packageName, 'ios/RNAudioRecord.m')).not.toContain('AudioFile');
  });

  it('leaves the iOS audio session category unchanged', () => {
    expect(readPackageFile(packageName, 'ios/RNAudioRecord.m')).not.toContain('setCategory');
  });
});

describe('the installed @mhpdev/react-native-speech', () => {
  it('reports which Android voices require a network connection', () => {
    const path = 'android/src/main/java/com/speech/RNSpeechModule.kt';

    expect(readPackageFile('@mhpdev/react-native-speech', path)).toContain(
      'putBoolean("requiresNetwork", voice.isNetworkConnectionRequired)'
    );
  });
});
