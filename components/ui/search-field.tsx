import { startTransition, useOptimistic } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextBox } from '@/components/ui/text-box';
import { spacing } from '@/constants/theme';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

/** Shows a typed character at once. The render that `onChangeText` causes follows it. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const [text, showText] = useOptimistic(value);

  function changeText(nextText: string) {
    startTransition(() => {
      showText(nextText);
      onChangeText(nextText);
    });
  }

  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={changeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" color="textTertiary" />
        </View>
      }
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            iconSize={20}
            color="textTertiary"
            onPress={() => changeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { marginRight: spacing.sm } });
