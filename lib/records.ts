import type { RECORD_TABLES } from '@/lib/database/schema/records';

export type { Indicators } from '@/lib/database/schema/records';

export type RecordType = keyof typeof RECORD_TABLES;
export type StoredRecord<Type extends RecordType> = (typeof RECORD_TABLES)[Type]['$inferSelect'];

export type Athlete = StoredRecord<'athlete'>;
export type Session = StoredRecord<'session'>;
export type Trial = StoredRecord<'trial'>;
export type Report = StoredRecord<'report'>;
export type Share = StoredRecord<'share'>;

/** The fields of an athlete that the assessor enters. */
export type AthleteProfile = Omit<
  Athlete,
  'id' | 'ownerId' | 'ownerName' | 'searchName' | 'updatedAt' | 'changedAt' | 'deleted'
>;
