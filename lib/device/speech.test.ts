import { speak, stop } from 'expo-speech';

import { speech } from '@/lib/device/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

it('replaces an utterance instead of queueing behind it', () => {
  let utterances: string[] = [];
  jest.mocked(speak).mockImplementation((text) => void utterances.push(text));
  jest.mocked(stop).mockImplementation(async () => void (utterances = []));

  speech.speak('30.7');
  speech.speak('31.2');

  expect(utterances).toEqual(['31.2']);
});

it('lets iOS mix the voice with other audio', () => {
  jest.mocked(stop).mockResolvedValue();

  speech.speak('30.7');

  expect(jest.mocked(speak).mock.lastCall?.[1]?.useApplicationAudioSession).toBe(false);
});
