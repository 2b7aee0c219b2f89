import type { components } from '@/lib/api/schema';

export type ApiSchemas = components['schemas'];
export type Assessor = ApiSchemas['Assessor'];
