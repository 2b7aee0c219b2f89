import { Icon, ListItem, Panel, Separator } from '@/components/ui';

type CorrectionsPanelProps = { onCorrectBodyMass: () => void; onMove: () => void };

export function CorrectionsPanel({ onCorrectBodyMass, onMove }: CorrectionsPanelProps) {
  return (
    <Panel isPadded={false}>
      <ListItem
        title="Correct body mass"
        leading={<Icon name="scale-outline" color="textSecondary" />}
        hasChevron
        onPress={onCorrectBodyMass}
      />
      <Separator />
      <ListItem
        title="Move to another athlete"
        leading={<Icon name="swap-horizontal" color="textSecondary" />}
        hasChevron
        onPress={onMove}
      />
    </Panel>
  );
}
