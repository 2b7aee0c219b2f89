import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ActionButton, Notice } from '@/components/ui';
import { durationMs, spacing } from '@/constants/theme';
import { useMatConnection, useMatState } from '@/context/mat-context';

type ConnectionLostNoticeProps = {
  matName: string;
  message?: string;
  /** Offered once a reconnection has failed. */
  onChooseMat?: () => void;
};

export function ConnectionLostNotice({
  matName,
  message = `Saltus can no longer reach ${matName}.`,
  onChooseMat,
}: ConnectionLostNoticeProps) {
  const connection = useMatConnection();
  const isReconnecting = useMatState((state) => state.isReconnecting);
  const [hasFailed, setHasFailed] = useState(false);

  async function reconnect() {
    setHasFailed((await connection.reconnect()) === 'failed');
  }

  const advice = 'The mat did not answer. Check that it is switched on and nearby.';

  return (
    <Animated.View entering={FadeIn.duration(durationMs.expand)}>
      <Notice
        tone="critical"
        title="Mat connection lost"
        message={hasFailed ? `${message} ${advice}` : message}
      >
        <View style={styles.actions}>
          <ActionButton
            label={isReconnecting ? 'Reconnecting' : 'Reconnect'}
            icon="bluetooth"
            isCompact
            isBusy={isReconnecting}
            onPress={reconnect}
            style={styles.action}
          />
          {hasFailed && onChooseMat && (
            <ActionButton
              label="Choose a mat"
              variant="outlined"
              isCompact
              onPress={onChooseMat}
              style={styles.action}
            />
          )}
        </View>
      </Notice>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
