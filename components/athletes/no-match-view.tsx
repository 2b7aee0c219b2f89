import { MessageView } from '@/components/ui';
import type { AthleteFilter } from '@/lib/database/athlete-list';

type NoMatchViewProps = { filter: AthleteFilter; onClear: () => void };

export function NoMatchView({ filter, onClear }: NoMatchViewProps) {
  if (filter.searchText.trim() !== '') {
    return (
      <MessageView
        icon="search"
        title="No athlete matches"
        message="Check the spelling, or try part of the name."
        action={{ label: 'Clear search', onPress: onClear }}
      />
    );
  }

  const isShared = filter.ownership === 'shared';
  return (
    <MessageView
      icon={isShared ? 'people-outline' : 'person-outline'}
      tone={isShared ? 'secondary' : 'primary'}
      title={isShared ? 'No shared athletes' : 'No athletes of your own'}
      message={
        isShared
          ? 'Athletes that a colleague shares with you appear here.'
          : 'Athletes that you add or import appear here.'
      }
      action={{ label: 'Show all athletes', onPress: onClear }}
    />
  );
}
