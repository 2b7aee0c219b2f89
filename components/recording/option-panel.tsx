import { IconTile, ListItem, Panel, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

type OptionPanelProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  onPress: () => void;
};

/** One choice in a sheet. */
export function OptionPanel({ icon, tone, title, description, onPress }: OptionPanelProps) {
  return (
    <Panel isPadded={false}>
      <ListItem
        aria-label={`${title}. ${description}`}
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={description}
        hasChevron
        onPress={onPress}
      />
    </Panel>
  );
}
