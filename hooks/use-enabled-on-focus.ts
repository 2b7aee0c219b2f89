import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/**
 * The `enabled` option of a query that runs only while its screen is focused, and catches up when
 * the screen regains focus. Unlike `useIsFocused`, it does not render the screen on navigation.
 */
export function useEnabledOnFocus(): () => boolean {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        void queryClient.refetchQueries(
          // The `stale` filter would use the result computed while the query was disabled.
          { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) },
          { cancelRefetch: false },
        );
      }),
    [navigation, queryClient],
  );

  return navigation.isFocused;
}
