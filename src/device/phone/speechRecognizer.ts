import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { SpeechRecognizer } from '../speechRecognizer';
import { getLanguageTag } from './system';
import { createVoiceSessions } from './voiceSessions';

export function createSpeechRecognizer(): SpeechRecognizer {
  const isIos = Platform.OS === 'ios';
  // With no tag, iOS selects a supported dictation language. A tag such as en-DE has no recognizer.
  const languageTag = isIos ? '' : getLanguageTag();
  return {
    ...createVoiceSessions(Voice, Platform.OS, languageTag),

    async requestPermission() {
      // Android pauses the activity for each request, even for a granted permission.
      const canRecord =
        VisionCamera.microphonePermissionStatus === 'authorized' ||
        (await VisionCamera.requestMicrophonePermission());
      if (!canRecord) {
        return 'denied';
      }
      // On iOS this call shows the speech recognition prompt and returns the user's answer.
      if (await Voice.isAvailable()) {
        return 'granted';
      }
      return isIos ? 'denied' : 'unavailable';
    },
  };
}
