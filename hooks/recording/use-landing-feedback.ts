import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/context/services-context';
import { useSetting } from '@/context/settings-context';
import { useFormatter } from '@/hooks/use-formatter';
import { getLandingFeedback } from '@/lib/recording/landing-feedback';
import type { Recorder } from '@/lib/recording/recorder';

/** Plays the haptic, the announcement and the voice of each landing. */
export function useLandingFeedback(recorder: Recorder): void {
  const { haptics, speech } = useServices();
  const isVoiceEnabled = useSetting('isVoiceEnabled');
  const formatter = useFormatter();

  useEffect(
    () =>
      recorder.subscribeToLandings((landing) => {
        const feedback = getLandingFeedback(landing, recorder.store.getState(), formatter);
        haptics.play(feedback.haptic);
        AccessibilityInfo.announceForAccessibility(feedback.announcement);
        if (isVoiceEnabled && feedback.speech !== null) speech.speak(feedback.speech);
      }),
    [recorder, formatter, haptics, speech, isVoiceEnabled],
  );

  useEffect(() => (isVoiceEnabled ? () => speech.stop() : undefined), [speech, isVoiceEnabled]);
}
