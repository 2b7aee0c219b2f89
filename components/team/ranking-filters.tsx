import { ChipRow, ChoiceChip, SegmentedControl } from '@/components/ui';
import { useIsFirstRender } from '@/hooks/use-is-first-render';
import type { RankingFilter, TeamOption, TeamRanking } from '@/lib/database/teams';
import { MEASURE_NAMES } from '@/lib/team/ranking';

const MEASURE_OPTIONS = (['CMJ', 'SJ', 'ABK', 'q', 'rsi'] as const).map((value) => ({
  value,
  label: MEASURE_NAMES[value],
}));

const INITIAL_CHIP_COUNT = 8;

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
  // A club can have a hundred teams. Those beyond the screen's edge render after the ranking.
  const renderedOptions = useIsFirstRender() ? options.slice(0, INITIAL_CHIP_COUNT) : options;

  return (
    <>
      {options.length > 1 && (
        <ChipRow>
          {renderedOptions.map(({ team, athleteCount }) => (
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
