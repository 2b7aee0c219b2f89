import { Icon, ListItem, Panel } from '@/components/ui';
import { useServices } from '@/context/services-context';

type OptionRowProps = {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function OptionRow({ title, subtitle, isChecked, onChange }: OptionRowProps) {
  const { haptics } = useServices();

  function toggleOption() {
    haptics.play('selection');
    onChange(!isChecked);
  }

  return (
    <Panel isPadded={false}>
      <ListItem
        role="checkbox"
        aria-label={title}
        aria-checked={isChecked}
        title={title}
        subtitle={subtitle}
        numberOfLines={2}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={24}
            color={isChecked ? 'primary' : 'textTertiary'}
          />
        }
        onPress={toggleOption}
      />
    </Panel>
  );
}
