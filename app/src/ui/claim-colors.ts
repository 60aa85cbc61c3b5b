/** By claim status, and the same in both colour schemes. */
export const CLAIM_COLORS = {
  active: '#0F8B8D',
  expiring_year: '#F2A900',
  expiring_90: '#D1264F',
  expired: '#7C8580',
  removed: '#7C8580',
  pending: '#7A5CC4',
};
