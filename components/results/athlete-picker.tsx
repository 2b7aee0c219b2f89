import { Fragment, useState } from 'react';

import {
  AppText,
  Avatar,
  ErrorView,
  ListItem,
  LoadingRows,
  Panel,
  SearchField,
  Separator,
} from '@/components/ui';
import { useMoveTargets } from '@/hooks/results/use-move-targets';
import type { Athlete } from '@/lib/records';

type AthletePickerProps = {
  excludedAthleteId: string;
  selectedAthleteId: string | null;
  onSelect: (athlete: Athlete) => void;
};

/** Searches the assessor's own athletes. */
export function AthletePicker({
  excludedAthleteId,
  selectedAthleteId,
  onSelect,
}: AthletePickerProps) {
  const [searchText, setSearchText] = useState('');
  const { data, isError, refetch } = useMoveTargets(excludedAthleteId, searchText);

  function renderResults() {
    if (isError) return <ErrorView onRetry={() => void refetch()} />;
    if (!data) return <LoadingRows rowCount={3} />;
    if (data.athletes.length === 0) {
      return (
        <AppText color="textSecondary">
          {searchText.trim()
            ? 'No athlete matches. Check the spelling.'
            : 'You have no other athlete yet. Add one under Athletes, then come back.'}
        </AppText>
      );
    }
    return (
      <Panel role="radiogroup" aria-label="Athletes" isPadded={false}>
        {data.athletes.map((athlete, index) => (
          <Fragment key={athlete.id}>
            {index > 0 && <Separator />}
            <ListItem
              aria-label={athlete.name}
              title={athlete.name}
              subtitle={athlete.team ?? athlete.sport ?? undefined}
              numberOfLines={2}
              leading={<Avatar name={athlete.name} isSelected={athlete.id === selectedAthleteId} />}
              role="radio"
              aria-checked={athlete.id === selectedAthleteId}
              isSelected={athlete.id === selectedAthleteId}
              onPress={() => onSelect(athlete)}
            />
          </Fragment>
        ))}
      </Panel>
    );
  }

  return (
    <>
      <SearchField label="Search athletes" value={searchText} onChangeText={setSearchText} />
      {renderResults()}
      {data?.hasMore && (
        <AppText variant="small" color="textTertiary" align="center">
          Search by name to find the others.
        </AppText>
      )}
    </>
  );
}
