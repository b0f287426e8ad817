import { createHash } from 'node:crypto';
import ipaddr from 'ipaddr.js';

// One subscriber commonly holds a whole IPv6 /56. An IPv4 address is shorter than this, so all of it counts.
const NETWORK_PREFIX_BYTES = 7;
const ADDRESS_BUCKET_BYTES = 3;

const computeSha256 = (value) => createHash('sha256').update(value).digest();

export const hashInstallId = (installId) => computeSha256(installId.toLowerCase());

export const hashReplyId = (replyId) => computeSha256(replyId).readBigInt64BE();

/**
 * Returns a 24-bit hash of the address's network. A full hash of an IPv4 address could be reversed by enumeration;
 * about 256 addresses share each bucket.
 */
export const getAddressBucket = (address) => {
  // A trusted proxy can forward any string. All such requests share one bucket.
  if (!ipaddr.isValid(address)) {
    return 0;
  }
  const networkBytes = ipaddr.process(address).toByteArray().slice(0, NETWORK_PREFIX_BYTES);
  return computeSha256(Buffer.from(networkBytes)).readUIntBE(0, ADDRESS_BUCKET_BYTES);
};
