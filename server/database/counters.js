import { ApiError } from '../errors.js';
import { getAddressBucket, hashInstallId, hashReplyId } from './keys.js';

// Windows come from the database's clock, so all replicas agree on them.
const CURRENT_DAY = `(now() AT TIME ZONE 'UTC')::date`;
const CURRENT_HOUR = `date_trunc('hour', now(), 'UTC')`;

const COUNT_ADDRESS_REQUEST = `
  INSERT INTO address_counters AS counter (address_bucket, hour, request_count)
  VALUES ($1, ${CURRENT_HOUR}, 1)
  ON CONFLICT (address_bucket, hour) DO UPDATE SET request_count = counter.request_count + 1
  WHERE counter.request_count < $2`;

// The subquery in RETURNING sees the row as it was before this statement.
const COUNT_INSTALL_REPLY = `
  INSERT INTO install_counters AS counter (install_hash, day, reply_hashes)
  VALUES ($1, ${CURRENT_DAY}, ARRAY[$2::bigint])
  ON CONFLICT (install_hash, day) DO UPDATE SET reply_hashes = array_append(array_remove(counter.reply_hashes, $2), $2)
  WHERE counter.reply_count < $3 OR $2 = ANY (counter.reply_hashes)
  RETURNING EXISTS (
    SELECT FROM install_counters WHERE install_hash = $1 AND day = ${CURRENT_DAY} AND $2 = ANY (reply_hashes)
  ) AS was_already_counted`;

const REFUND_INSTALL_REPLY = `
  UPDATE install_counters SET reply_hashes = array_remove(reply_hashes, $2) WHERE install_hash = $1`;

/** Each limit is checked and counted in one statement, so it holds under concurrency and across replicas. */
export const createCounters = (database, { installDailyLimit, addressHourlyLimit }) => ({
  async countAddressRequest(address) {
    const { rowCount } = await database.query(COUNT_ADDRESS_REQUEST, [getAddressBucket(address), addressHourlyLimit]);
    if (rowCount === 0) {
      throw new ApiError('address_limit');
    }
  },

  async countInstallReply(installId, replyId) {
    const values = [hashInstallId(installId), hashReplyId(replyId), installDailyLimit];
    const { rows } = await database.query(COUNT_INSTALL_REPLY, values);
    if (rows.length === 0) {
      throw new ApiError('install_limit');
    }
    return { wasAlreadyCounted: rows[0].was_already_counted };
  },

  /** Only updates, so it cannot recreate the row of a deleted install. */
  async refundInstallReply(installId, replyId) {
    await database.query(REFUND_INSTALL_REPLY, [hashInstallId(installId), hashReplyId(replyId)]);
  },

  async deleteInstall(installId) {
    await database.query('DELETE FROM install_counters WHERE install_hash = $1', [hashInstallId(installId)]);
  },

  async deleteExpiredRows() {
    await database.query(`DELETE FROM install_counters WHERE day < ${CURRENT_DAY}`);
    await database.query(`DELETE FROM address_counters WHERE hour < ${CURRENT_HOUR}`);
  },
});
