import { useStore } from 'zustand';

import { IconButton } from '@/components/ui';
import { useSetting, useUpdateSettings } from '@/context/settings-context';
import type { Recorder } from '@/lib/recording/recorder';

/** The voice and pause buttons of a recording screen's header. */
export function RecordingControls({ recorder }: { recorder: Recorder }) {
  const isPaused = useStore(recorder.store, (state) => state.isPaused);
  const isVoiceEnabled = useSetting('isVoiceEnabled');
  const updateSettings = useUpdateSettings();

  return (
    <>
      <IconButton
        icon={isVoiceEnabled ? 'volume-high' : 'volume-mute-outline'}
        color={isVoiceEnabled ? 'primary' : 'textSecondary'}
        label={isVoiceEnabled ? 'Turn voice off' : 'Turn voice on'}
        onPress={() => updateSettings({ isVoiceEnabled: !isVoiceEnabled })}
      />
      <IconButton
        variant={isPaused ? 'filled' : 'outlined'}
        icon={isPaused ? 'play' : 'pause'}
        iconSize={20}
        label={isPaused ? 'Resume recording' : 'Pause'}
        onPress={() => recorder.setPaused(!isPaused)}
      />
    </>
  );
}
