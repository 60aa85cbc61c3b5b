import type { Claim } from '@mining-claims/core/claims/claim';
import { getBounds, getBoundsCentre } from '@mining-claims/core/geometry/bounds';
import { findLayer } from '@mining-claims/core/layers/catalog';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useProGate } from '../account/use-pro-gate';
import { WatchClaimAction } from '../alerts/WatchClaimAction';
import { QueryView } from '../api/QueryView';
import { MapSheet } from '../map/MapSheet';
import { OfficialLinkRow } from '../records/OfficialLinkRow';
import { RecordSkeleton } from '../records/RecordSkeleton';
import { ShareAction } from '../records/ShareAction';
import { useRecordOnMap } from '../records/use-record-on-map';
import { SaveActions } from '../saved-items/SaveActions';
import { useProvince } from '../state/province';
import { useToday } from '../state/use-today';
import { ActionTile } from '../ui/ActionTile';
import { Badge } from '../ui/Badge';
import { Section } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Footnote, Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { CLAIM_COLORS } from '../ui/theme';
import { ClaimFacts } from './ClaimFacts';
import { ClaimTimeline } from './ClaimTimeline';
import { describeClaimStatus, STATUS_TONES } from './describe-claim';
import { useClaim } from './use-claim';

function ClaimDetails({ claim }: { claim: Claim }): ReactNode {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const { province, tenureId, issuedAt, expiresAt, status, isHeld } = claim;
  const today = useToday(province);
  const { name: provinceName, registry } = PROVINCES[province];
  const statusText = describeClaimStatus(claim, today);
  const title = `${claim.typeLabel} ${tenureId}`;
  const point = getBoundsCentre(getBounds(claim.geometry));
  const record = { layerId: 'claims', featureId: tenureId };
  const registryUrl = registry.getClaimUrl(tenureId);
  const hasTimeline =
    isHeld &&
    status !== 'pending' &&
    issuedAt !== null &&
    expiresAt !== null &&
    issuedAt < expiresAt;

  return (
    <>
      <Row>
        <Badge icon={Clock} tone={STATUS_TONES[status]} label={statusText} />
      </Row>
      {hasTimeline && (
        <ClaimTimeline
          issuedAt={issuedAt}
          expiresAt={expiresAt}
          today={today}
          markerColor={CLAIM_COLORS[status]}
        />
      )}
      {isHeld && status === 'expired' && (
        <Notice message="The registry still lists this title, so the ground is not open." />
      )}
      {!isHeld && (
        <Notice message="This number is no longer listed. The ground may be held under another." />
      )}
      <Row gap="sm" align="stretch">
        <WatchClaimAction claim={claim} />
        <ActionTile
          icon={Gauge}
          label="Assess"
          onPress={() =>
            runWithPro('assessment', () =>
              navigation.navigate('Assessment', { province, tenureId }),
            )
          }
        />
        <SaveActions subject={{ province, label: title, point, record }} />
        <ShareAction
          lines={[
            `${title}, ${provinceName}`,
            claim.holder,
            `${statusText} (as of ${formatDate(today)})`,
          ]}
          point={point}
          url={registryUrl}
        />
      </Row>
      <ClaimFacts claim={claim} hasTimeline={hasTimeline} />
      <Footnote>Not legal advice. Confirm in {registry.name} before you act.</Footnote>
      <Section>
        <OfficialLinkRow
          title={`Open in ${registry.name}`}
          subtitle={`Last seen in the registry ${formatDate(claim.lastSeenImport)}`}
          url={registryUrl}
        />
        <ListRow
          title="Export boundary"
          subtitle="KML, GPX, GeoJSON or CSV"
          trailing={<Icon icon={Download} size={18} color="primary" />}
          onPress={() =>
            runWithPro('export', () =>
              navigation.navigate('Export', { province, title, records: [record] }),
            )
          }
        />
      </Section>
      <Footnote>{findLayer(province, 'claims')?.licence.attribution}</Footnote>
    </>
  );
}

export function ClaimPanel({ params: { tenureId } }: { params: { tenureId: string } }): ReactNode {
  const province = useProvince();
  const query = useClaim(province.code, tenureId);
  const claim = query.data;
  useRecordOnMap(claim?.geometry, { color: claim && CLAIM_COLORS[claim.status] });
  return (
    <MapSheet
      title={tenureId}
      eyebrow={`${claim?.typeLabel ?? 'Claim'} · ${province.name}`}
      heightFraction={0.64}
    >
      <QueryView query={query} skeleton={<RecordSkeleton />}>
        {(data) => <ClaimDetails claim={data} />}
      </QueryView>
    </MapSheet>
  );
}
