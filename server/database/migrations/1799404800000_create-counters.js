// The tables are unlogged: counters stay out of the write-ahead log and its archives, and no reply waits for an fsync.
// A database crash resets them, which is acceptable for abuse limits.
export const up = (pgm) => {
  pgm.createTable(
    'install_counters',
    {
      install_hash: { type: 'bytea', primaryKey: true },
      day: { type: 'date', primaryKey: true },
      reply_hashes: { type: 'bigint[]', notNull: true },
      reply_count: { type: 'integer', expressionGenerated: 'cardinality(reply_hashes)' },
    },
    { unlogged: true },
  );
  pgm.createTable(
    'address_counters',
    {
      address_bucket: { type: 'integer', primaryKey: true },
      hour: { type: 'timestamptz', primaryKey: true },
      request_count: { type: 'integer', notNull: true },
    },
    { unlogged: true },
  );
};
