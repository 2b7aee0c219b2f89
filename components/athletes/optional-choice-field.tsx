import { Field, SegmentedControl } from '@/components/ui';

type OptionalChoiceFieldProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
};

/** A second press on the selected option clears it. */
export function OptionalChoiceField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionalChoiceFieldProps<Value>) {
  return (
    <Field label={label} labelDetail={value === null ? undefined : 'Tap again to clear'}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(pressedValue) => onChange(pressedValue === value ? null : pressedValue)}
      />
    </Field>
  );
}
