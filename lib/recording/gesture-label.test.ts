import {
  gestureFormSchema,
  getGestureFormValues,
  parseGestureLabel,
} from '@/lib/recording/gesture-label';

it.each([
  ['cmj', { gesture: 'CMJ', label: null }],
  ['  CMJ   LEFT ', { gesture: 'CMJ_L', label: null }],
  ['repeated jumps', { gesture: 'RJ', label: null }],
  ['drop jump 30cm', { gesture: 'DJ', label: 'Drop jump 30 cm' }],
  [' Spike approach ', { gesture: 'custom', label: 'Spike approach' }],
  ['CMJ with 20 kg', { gesture: 'custom', label: 'CMJ with 20 kg' }],
  ['  ', { gesture: 'custom', label: null }],
])('reads "%s" as %j', (text, expected) => {
  expect(parseGestureLabel(text)).toEqual(expected);
});

it('puts the box height in the label of a drop jump', () => {
  expect(gestureFormSchema.parse({ label: 'Drop jump', boxHeightCm: '40' })).toEqual({
    gesture: 'DJ',
    label: 'Drop jump 40 cm',
  });
});

it('ignores the box height for another gesture', () => {
  expect(gestureFormSchema.parse({ label: 'SJ', boxHeightCm: '40' }).label).toBeNull();
});

it.each(['0', '4,5', 'x'])('rejects the box height "%s"', (boxHeightCm) => {
  expect(gestureFormSchema.safeParse({ label: 'Drop jump', boxHeightCm }).success).toBe(false);
});

it('splits a drop jump label into the form’s two fields', () => {
  expect(getGestureFormValues({ gesture: 'DJ', label: 'Drop jump 40 cm' })).toEqual({
    label: 'Drop jump',
    boxHeightCm: '40',
  });
});
