import { useWatch } from 'react-hook-form';

import { ChipRow, ChoiceChip } from '@/components/ui';
import type { AthleteFormMethods } from '@/hooks/athletes/use-athlete-form';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { suggestTeams } from '@/lib/athletes/athlete-input';
import { listTeamNames } from '@/lib/database/athlete-list';

type TeamSuggestionsProps = { form: AthleteFormMethods };

export function TeamSuggestions({ form: { control, setValue } }: TeamSuggestionsProps) {
  const { data: teamNames = [] } = useDatabaseQuery(['team-names'], listTeamNames);
  const suggestions = suggestTeams(teamNames, useWatch({ control, name: 'team' }));
  if (suggestions.length === 0) return null;

  return (
    <ChipRow>
      {suggestions.map((name) => (
        <ChoiceChip
          key={name}
          role="button"
          label={name}
          onPress={() => setValue('team', name, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipRow>
  );
}
