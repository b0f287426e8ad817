export const STORE_IDS = {
  system: 'system',
  profile: 'profile',
  archive: 'archive',
  journal: 'journal',
  draft: 'draft',
};

export const JOURNAL_KEY = 'transaction';
export const ENTRY_KEY_PREFIX = 'entry:';
export const MONTH_KEY_PREFIX = 'month:';
export const QUARANTINE_KEY_PREFIX = 'quarantine:';

export const INK_DIRECTORY = 'ink';
export const EXPORT_DIRECTORY = 'exports';
