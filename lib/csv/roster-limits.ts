const MAX_ROSTER_MEGABYTES = 5;

export const MAX_ROSTER_BYTES = MAX_ROSTER_MEGABYTES * 1024 * 1024;
export const MAX_ROSTER_ROWS = 5000;

export const ROSTER_LIMIT_LABELS = {
  size: `${MAX_ROSTER_MEGABYTES} MB`,
  rows: `${MAX_ROSTER_ROWS.toLocaleString('en')} rows`,
};
