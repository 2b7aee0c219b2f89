import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { BusyLabel } from '@/components/mat/busy-label';
import { ConnectedMatPanel } from '@/components/mat/connected-mat-panel';
import { ConnectionLostNotice } from '@/components/mat/connection-lost-notice';
import { NearbyMatRow } from '@/components/mat/nearby-mat-row';
import { ScanMessage, ScanSummary } from '@/components/mat/scan-message';
import { ActionButton, Panel, SectionHeader, Separator } from '@/components/ui';
import { size, spacing } from '@/constants/theme';
import { useMatConnection, useMatState } from '@/context/mat-context';
import { useMatScan } from '@/hooks/mat/use-mat-scan';

/** The current mat, and the mats that a scan finds. */
export function MatOverview() {
  const { startScan } = useMatConnection();
  const status = useMatState((state) => state.status);
  const mat = useMatState((state) => state.mat);
  const scanStatus = useMatState((state) => state.scanStatus);
  const nearbyMats = useMatState((state) => state.nearbyMats);
  useMatScan();

  // A mat that is still connecting stays in the list, where its row shows the progress.
  const currentMat = status === 'connecting' ? null : mat;
  const listedMats = nearbyMats.filter(({ id }) => id !== currentMat?.id);

  if (currentMat === null && listedMats.length === 0) {
    return <ScanMessage scanStatus={scanStatus} />;
  }

  return (
    <>
      {currentMat && status === 'connected' && <ConnectedMatPanel matName={currentMat.name} />}
      {currentMat && status === 'lost' && <ConnectionLostNotice matName={currentMat.name} />}
      <SectionHeader
        title={currentMat ? 'Other mats nearby' : 'Mats nearby'}
        style={styles.header}
        trailing={
          scanStatus === 'scanning' ? (
            <BusyLabel label="Scanning" />
          ) : (
            <ActionButton
              label="Scan again"
              variant="text"
              isDisabled={status === 'connecting'}
              onPress={startScan}
            />
          )
        }
      />
      {listedMats.length === 0 ? (
        <ScanSummary scanStatus={scanStatus} />
      ) : (
        <Panel isPadded={false}>
          {listedMats.map((listedMat, index) => (
            <Fragment key={listedMat.id}>
              {index > 0 && <Separator />}
              <NearbyMatRow mat={listedMat} />
            </Fragment>
          ))}
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.touchTarget,
    alignContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
