import { useState } from 'react';

import { ExportSheet } from '@/components/export/export-sheet';
import { Icon, ListItem, Panel, SectionHeader } from '@/components/ui';

export function ExportSection() {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <SectionHeader title="Your data" />
      <Panel isPadded={false}>
        <ListItem
          title="Export everything"
          subtitle="CSV files for Excel or R"
          leading={<Icon name="share-outline" size={24} color="textSecondary" />}
          hasChevron
          onPress={() => setIsVisible(true)}
        />
      </Panel>
      <ExportSheet
        scope={{ kind: 'all' }}
        subtitle="All athletes"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
