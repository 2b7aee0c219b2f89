import { useState } from 'react';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import {
  getTeamRanking,
  listTeamOptions,
  type RankingFilter,
  type TeamOption,
  type TeamRanking,
} from '@/lib/database/teams';

type TeamOverview = { options: TeamOption[]; selectedOption: TeamOption; ranking: TeamRanking };

type TeamRankingState = {
  overview: TeamOverview | undefined;
  isError: boolean;
  reload(): void;
  changeFilter(changes: Partial<RankingFilter>): void;
};

/** Until the assessor chooses a team, or when the chosen one is gone, the first team is ranked. */
export function useTeamRanking(): TeamRankingState {
  const [filter, setFilter] = useState<Partial<RankingFilter>>({});
  const { data, isError, refetch } = useDatabaseQuery(
    ['team-ranking', filter],
    async (reader) => {
      const options = await listTeamOptions(reader);
      const selectedOption = options.find(({ team }) => team === filter.team) ?? options[0];
      if (!selectedOption) throw new Error('listTeamOptions returned no option');
      const { measure = 'CMJ', groupKey = null } = filter;
      const ranking = await getTeamRanking(reader, {
        team: selectedOption.team,
        measure,
        groupKey,
      });
      return { options, selectedOption, ranking };
    },
    { keepsPreviousResult: true },
  );

  return {
    overview: data,
    isError,
    reload: () => void refetch(),
    changeFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
  };
}
