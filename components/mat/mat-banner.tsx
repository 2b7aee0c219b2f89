import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatteryLevel } from '@/components/mat/battery-level';
import { BusyLabel } from '@/components/mat/busy-label';
import { ConnectionLostNotice } from '@/components/mat/connection-lost-notice';
import { getContactAppearance } from '@/components/mat/contact-appearance';
import { ActionButton, AppText, Badge, CompactText, Icon, Panel } from '@/components/ui';
import { size, spacing, type Tone } from '@/constants/theme';
import { useMatConnection, useMatState } from '@/context/mat-context';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';
import { getBluetoothBlocker, type BluetoothBlocker } from '@/lib/mat/mat-state';

const BLOCKER_TITLES: Record<BluetoothBlocker, string> = {
  off: 'Bluetooth is off',
  denied: 'Bluetooth is not allowed',
  unsupported: 'No Bluetooth on this device',
};

type MatBannerProps = {
  /** Says what was kept when the connection is lost. */
  lostMessage?: string;
  /** Called before the Mat connection screen opens, so that a sheet can close. */
  onNavigate?: () => void;
};

export function MatBanner({ lostMessage, onNavigate }: MatBannerProps) {
  const navigation = useNavigation();
  const status = useMatState((state) => state.status);
  const mat = useMatState((state) => state.mat);
  const blocker = useMatState(getBluetoothBlocker);
  useLossHaptic();

  function openMatConnection() {
    onNavigate?.();
    navigation.navigate('MatConnection');
  }

  if (mat === null || blocker !== null) {
    return (
      <BannerRow tone="caution" title={blocker ? BLOCKER_TITLES[blocker] : 'No mat connected'}>
        <ActionButton label="Connect" variant="text" onPress={openMatConnection} />
      </BannerRow>
    );
  }
  if (status === 'lost') {
    return (
      <ConnectionLostNotice
        matName={mat.name}
        message={lostMessage}
        onChooseMat={openMatConnection}
      />
    );
  }
  if (status === 'connecting') {
    return (
      <BannerRow tone="primary" title={mat.name}>
        <BusyLabel label="Connecting" />
      </BannerRow>
    );
  }
  return (
    <BannerRow tone="positive" title={mat.name} detail="Connected">
      <MatReadings />
    </BannerRow>
  );
}

function useLossHaptic() {
  const { store } = useMatConnection();
  const { haptics } = useServices();

  useEffect(
    () =>
      store.subscribe(({ status }, previousState) => {
        if (status === 'lost' && previousState.status !== 'lost') haptics.play('error');
      }),
    [store, haptics],
  );
}

function MatReadings() {
  const batteryPct = useMatState((state) => state.batteryPct);
  const isOnMat = useMatState((state) => state.isOnMat);
  const { label, tone, icon } = getContactAppearance(isOnMat);

  return (
    <>
      {batteryPct !== null && <BatteryLevel batteryPct={batteryPct} />}
      {isOnMat !== null && <Badge label={label} tone={tone} icon={icon} />}
    </>
  );
}

type BannerRowProps = { tone: Tone; title: string; detail?: string; children: ReactNode };

function BannerRow({ tone, title, detail, children }: BannerRowProps) {
  const { tones } = useTheme();

  return (
    <Panel rail={tone} isPadded={false} style={styles.banner}>
      <CompactText>
        <Icon name="bluetooth" size={18} color={tones[tone].text} />
        <View accessible aria-live="polite" style={styles.texts}>
          <AppText variant="smallBold" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="footnote" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        {children}
      </CompactText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touchTarget + 2 * size.edge,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 72,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flexShrink: 1 },
});
