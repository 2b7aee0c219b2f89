import { ChipRow, ChoiceChip, SegmentedControl } from '@/components/ui';
import type { RankingFilter, TeamOption, TeamRanking } from '@/lib/database/teams';
import { MEASURE_NAMES } from '@/lib/team/ranking';

const MEASURE_OPTIONS = (['CMJ', 'SJ', 'ABK', 'q', 'rsi'] as const).map((value) => ({
  value,
  label: MEASURE_NAMES[value],
}));

type RankingFiltersProps = {
  options: TeamOption[];
  selectedOption: TeamOption;
  ranking: TeamRanking;
  onChange: (changes: Partial<RankingFilter>) => void;
};

export function RankingFilters({
  options,
  selectedOption,
  ranking,
  onChange,
}: RankingFiltersProps) {
  return (
    <>
      {options.length > 1 && (
        <ChipRow>
          {options.map(({ team, athleteCount }) => (
            <ChoiceChip
              key={team ?? ''}
              label={team ?? 'All'}
              count={athleteCount}
              isSelected={team === selectedOption.team}
              onPress={() => onChange({ team })}
            />
          ))}
        </ChipRow>
      )}
      <SegmentedControl
        label="Measure"
        isProportional
        options={MEASURE_OPTIONS}
        value={ranking.measure}
        onChange={(measure) => onChange({ measure })}
      />
      {ranking.groups.length > 0 && (
        <ChipRow>
          {ranking.groups.map(({ key, name, athleteCount }) => (
            <ChoiceChip
              key={key}
              label={name}
              count={athleteCount}
              isSelected={key === ranking.groupKey}
              onPress={() => onChange({ groupKey: key })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
