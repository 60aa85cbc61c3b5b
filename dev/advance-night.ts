import type { JobOutcome } from '@mining-claims/server/jobs/job-repository';

const url = `http://localhost:${process.env.PORT || 3000}/dev/advance-night`;
console.log('Running the nightly jobs…');
const response = await fetch(url, { method: 'POST' }).catch(() => null);
if (!response?.ok) {
  const reason = response
    ? `answered ${response.status}: ${await response.text()}`
    : 'got no response. Start `npm run dev` first.';
  console.error(`POST ${url} ${reason}`);
  process.exit(1);
}

for (const { jobName, status, results } of (await response.json()) as JobOutcome[]) {
  const claims = results.find(({ layerId }) => layerId === 'claims');
  const counts = claims
    ? `: ${claims.addedClaimCount} added, ${claims.removedClaimCount} removed, ${claims.changedClaimCount} changed, ${claims.openedCellCount} cells opened`
    : '';
  console.log(`${jobName} ${status}${counts}`);
}
