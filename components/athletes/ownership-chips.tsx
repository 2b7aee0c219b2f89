import { ChipRow, ChoiceChip } from '@/components/ui';
import { useAthleteCounts } from '@/hooks/athletes/use-athlete-list';
import type { AthleteFilter, Ownership } from '@/lib/database/athlete-list';
import { capitalize } from '@/lib/format/text';

const OWNERSHIPS: Ownership[] = ['all', 'owned', 'shared'];

type OwnershipChipsProps = { filter: AthleteFilter; onChange: (ownership: Ownership) => void };

export function OwnershipChips({ filter, onChange }: OwnershipChipsProps) {
  const { data: counts } = useAthleteCounts(filter.searchText);

  return (
    <ChipRow>
      {OWNERSHIPS.map((ownership) => (
        <ChoiceChip
          key={ownership}
          label={capitalize(ownership)}
          count={counts?.[ownership]}
          isSelected={ownership === filter.ownership}
          onPress={() => onChange(ownership)}
        />
      ))}
    </ChipRow>
  );
}
