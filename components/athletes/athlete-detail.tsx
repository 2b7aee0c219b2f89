import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AthleteHeader } from '@/components/athletes/athlete-header';
import { AthleteHistory } from '@/components/athletes/athlete-history';
import { NewSessionSheet } from '@/components/recording/new-session-sheet';
import { ShareSheet } from '@/components/sharing/share-sheet';
import { ActionBar, ActionButton, useBottomInset } from '@/components/ui';
import { size } from '@/constants/theme';
import { useIsOwner } from '@/hooks/use-is-owner';
import { useLayout } from '@/hooks/use-layout';
import type { Athlete } from '@/lib/records';

type AthleteDetailProps = { athlete: Athlete; onBack?: () => void };

/** Fills a screen, or the pane beside the list. */
export function AthleteDetail({ athlete, onBack }: AthleteDetailProps) {
  const isWide = useLayout() === 'split';
  const isOwner = useIsOwner(athlete);
  const bottomInset = useBottomInset();
  const [openSheet, setOpenSheet] = useState<'share' | 'newSession' | null>(null);
  // The share form costs nothing until it is opened, and then stays mounted to keep typed text.
  const [hasOpenedShare, setHasOpenedShare] = useState(false);
  const hasActionBar = isOwner && !isWide;

  const openNewSession = () => setOpenSheet('newSession');
  const closeSheet = () => setOpenSheet(null);

  function openShare() {
    setHasOpenedShare(true);
    setOpenSheet('share');
  }

  return (
    <>
      <View style={[styles.column, !isWide && styles.narrowColumn]}>
        <AthleteHeader
          athlete={athlete}
          isWide={isWide}
          onBack={onBack}
          onShare={openShare}
          onNewSession={openNewSession}
        />
        <AthleteHistory
          athlete={athlete}
          isWide={isWide}
          bottomInset={hasActionBar ? 0 : bottomInset}
        />
      </View>
      {hasActionBar && (
        <ActionBar>
          <ActionButton icon="add" label="New session" onPress={openNewSession} />
        </ActionBar>
      )}
      {isOwner && (
        <>
          <NewSessionSheet
            athlete={athlete}
            isVisible={openSheet === 'newSession'}
            onClose={closeSheet}
          />
          {hasOpenedShare && (
            <ShareSheet athlete={athlete} isVisible={openSheet === 'share'} onClose={closeSheet} />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  narrowColumn: { maxWidth: size.contentWidth },
});
