import { speak, stop } from 'expo-speech';

import type { Speech } from '@/lib/services';

function stopSpeaking(): void {
  stop().catch((error: unknown) => console.warn('Speech.stop failed', error));
}

export const speech: Speech = {
  speak(text) {
    // expo-speech queues utterances. Native calls run in order, so this clears only earlier ones.
    stopSpeaking();
    // In the app's own audio session, iOS would stop any music that is playing.
    speak(text, { language: 'en', useApplicationAudioSession: false });
  },
  stop: stopSpeaking,
};
