import type { ClaimRecord } from '@mining-claims/core/claims/claim';
import type { PackLayer } from '@mining-claims/core/packs/pack-format';
import type { ClaimProfile } from '@mining-claims/core/packs/record-rows';
import {
  buildTenureOverview,
  createTenureProjector,
  type TenureArea,
} from '@mining-claims/core/tiles/tenure-overview';
import { addDays, toEpochDay, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import { streamClaims, type LayerSource } from './pack-source-repository';
import type { PackWriter } from './pack-writer';
import type { PackFilePlan } from './plan-pack-file';
import { createRowBuilder } from './spatial-columns';
import { MAX_PACK_OVERVIEW_ZOOM, writeOverviews } from './write-overviews';

/** A title that left the registry is packed for this long. Older ones are in `expired-claims`. */
const REMOVED_CLAIM_DAYS = 90;

export type ClaimLayerWriter = (source: LayerSource, layer: PackLayer) => Promise<void>;

function toDay(date: CalendarDate | null): number | null {
  return date === null ? null : toEpochDay(date);
}

function toProfile(claim: ClaimRecord): ClaimProfile {
  const { kind, tenureRight, typeLabel, holder, holderNames, registryStatus, isLegacy } = claim;
  const { lastSeenImport } = claim;
  return {
    kind,
    tenureRight,
    typeLabel,
    holder,
    holderNames,
    registryStatus,
    isLegacy,
    lastSeenImport,
  };
}

/** The layers that one writer writes share their profiles. */
export function createClaimLayerWriter(
  writer: PackWriter,
  { dataDate, undecidedTenureIds }: PackFilePlan,
): ClaimLayerWriter {
  const removedSince = addDays(dataDate, -REMOVED_CLAIM_DAYS);
  const undecidedIds = new Set(undecidedTenureIds);
  const profilesByJson = new Map<string, number>();

  function storeProfile(claim: ClaimRecord): number {
    const json = JSON.stringify(toProfile(claim));
    let profile = profilesByJson.get(json);
    if (profile === undefined) {
      profile = profilesByJson.size;
      profilesByJson.set(json, profile);
      writer.insertRow('claim_profiles', [profile, json]);
      for (const name of new Set(claim.holderNames))
        writer.insertRow('holder_profiles', [name, profile]);
    }
    return profile;
  }

  return async (source, layer) => {
    const buildRow = createRowBuilder(layer);
    const projectTitle = createTenureProjector(dataDate);
    const areas: TenureArea[] = [];
    for await (const claim of streamClaims(source, removedSince, undecidedTenureIds)) {
      const values = [
        storeProfile(claim),
        claim.name,
        ...[claim.issuedAt, claim.expiresAt, claim.removedAt].map(toDay),
        Number(undecidedIds.has(claim.tenureId)),
        claim.areaHectares,
        JSON.stringify(claim.cellKeys),
      ];
      writer.insertRow('claims', buildRow(claim.tenureId, claim.geometry, values));
      if (claim.removedAt === null) areas.push(projectTitle(claim));
    }
    await writeOverviews(writer, layer, areas, MAX_PACK_OVERVIEW_ZOOM, buildTenureOverview);
  };
}
