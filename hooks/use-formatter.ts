import { useMemo } from 'react';

import { useServices } from '@/context/services-context';
import { useSetting } from '@/context/settings-context';
import { createFormatter, type Formatter } from '@/lib/format/formatter';

/** Formats numbers in the device's locale and the assessor's height unit. */
export function useFormatter(): Formatter {
  const { locale } = useServices();
  const heightUnit = useSetting('heightUnit');
  return useMemo(() => createFormatter({ locale, heightUnit }), [locale, heightUnit]);
}
