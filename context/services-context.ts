import { createRequiredContext } from '@/context/create-required-context';
import type { Services } from '@/lib/services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
