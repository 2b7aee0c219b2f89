import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { AppText, Icon, Panel, SectionHeader, Separator, Touchable } from '@/components/ui';
import { size, spacing } from '@/constants/theme';
import type { SimulatedMat } from '@/dev/mat/simulated-mat';
import { DEFAULT_BATTERY_PCT } from '@/dev/mat/simulated-radio';
import { isBatteryLow } from '@/lib/mat/mat-labels';
import type { BluetoothStatus } from '@/lib/mat/transport';

const SIMULATED_LOW_BATTERY_PCT = 12;

export type NetworkSwitch = StoreApi<{ isOffline: boolean }>;

type Condition = { label: string; isActive: boolean; setActive: (isActive: boolean) => void };

type DeviceControlsProps = { mat: SimulatedMat; network: NetworkSwitch };

export function DeviceControls({ mat, network }: DeviceControlsProps) {
  const radio = useStore(mat.store);
  const { isOffline } = useStore(network);

  function createBluetoothCondition(label: string, status: BluetoothStatus): Condition {
    return {
      label,
      isActive: radio.bluetooth === status,
      setActive: (isActive) => mat.setBluetooth(isActive ? status : 'ready'),
    };
  }

  const matConditions: Condition[] = [
    {
      label: 'Out of range',
      isActive: !radio.isInRange,
      setActive: (isActive) => mat.setInRange(!isActive),
    },
    {
      label: 'Low battery',
      isActive: isBatteryLow(radio.batteryPct),
      setActive: (isActive) =>
        mat.setBatteryPct(isActive ? SIMULATED_LOW_BATTERY_PCT : DEFAULT_BATTERY_PCT),
    },
    { label: 'More mats nearby', isActive: radio.hasOtherMats, setActive: mat.setOtherMatsNearby },
  ];

  const phoneConditions: Condition[] = [
    {
      label: 'Offline',
      isActive: isOffline,
      setActive: (isActive) => network.setState({ isOffline: isActive }),
    },
    createBluetoothCondition('Bluetooth off', 'off'),
    createBluetoothCondition('Permission denied', 'denied'),
    createBluetoothCondition('Bluetooth unsupported', 'unsupported'),
    {
      label: 'Location off',
      isActive: !radio.isLocationOn,
      setActive: (isActive) => mat.setLocationOn(!isActive),
    },
  ];

  return (
    <>
      <ConditionList title="Mat" conditions={matConditions} />
      <ConditionList title="Phone" conditions={phoneConditions} />
    </>
  );
}

type ConditionListProps = { title: string; conditions: Condition[] };

function ConditionList({ title, conditions }: ConditionListProps) {
  return (
    <>
      <SectionHeader title={title} />
      <Panel isPadded={false}>
        {conditions.map(({ label, isActive, setActive }, index) => (
          <Fragment key={label}>
            {index > 0 && <Separator />}
            <Touchable
              role="switch"
              aria-checked={isActive}
              onPress={() => setActive(!isActive)}
              style={styles.row}
            >
              <AppText variant="small" style={styles.label}>
                {label}
              </AppText>
              <Icon
                name={isActive ? 'checkbox' : 'square-outline'}
                color={isActive ? 'primary' : 'textTertiary'}
              />
            </Touchable>
          </Fragment>
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  label: { flex: 1 },
});
