import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment } from 'react';

import { ShareRow } from '@/components/sharing/share-row';
import { AppText, LoadingRows, Notice, Panel, Separator } from '@/components/ui';
import type { ListedShare } from '@/lib/database/shares';

type ShareListProps = { query: UseQueryResult<ListedShare[]>; athleteName: string };

export function ShareList({ query, athleteName }: ShareListProps) {
  if (query.isPending) return <LoadingRows rowCount={1} />;
  if (query.isError) {
    return (
      <Notice
        tone="critical"
        message="The list of colleagues didn’t load."
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <AppText variant="small" color="textSecondary">
        No one yet. Only you can see this athlete.
      </AppText>
    );
  }

  return (
    <Panel isPadded={false}>
      {query.data.map((share, index) => (
        <Fragment key={share.id}>
          {index > 0 && <Separator />}
          <ShareRow share={share} athleteName={athleteName} />
        </Fragment>
      ))}
    </Panel>
  );
}
