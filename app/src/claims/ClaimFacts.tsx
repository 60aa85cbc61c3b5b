import type { Claim } from '@mining-claims/core/claims/claim';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { formatArea } from '@mining-claims/core/text/format-measure';
import { formatCount } from '@mining-claims/core/text/format-number';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useIsPro } from '../account/entitlement';
import { useProGate } from '../account/use-pro-gate';
import { useCourseText } from '../field-tools/use-course-text';
import { useMapPanels } from '../map/map-panels';
import { RequiredWorkRow } from '../prospecting/RequiredWorkRow';
import { unitsAtom } from '../settings/preferences';
import { useServices } from '../state/services';
import { ProBadge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { ValueRow } from '../ui/ListRow';
import { ModalSheet } from '../ui/ModalSheet';
import { Text } from '../ui/Text';
import { useShowToast } from '../ui/Toast';
import { TENURE_RIGHT_NAMES } from './describe-claim';

function CellListSheet({ cellIds, onClose }: { cellIds: string[]; onClose(): void }): ReactNode {
  const { system } = useServices();
  const showToast = useShowToast();
  const cellList = [...cellIds].sort().join(', ');

  async function copyCellList(): Promise<void> {
    await system.copyText(cellList);
    onClose();
    showToast({ message: 'Cell IDs copied' });
  }

  return (
    <ModalSheet title={formatCount(cellIds.length, 'cell')} onClose={onClose}>
      <Button
        variant="secondary"
        icon={Copy}
        label="Copy cell IDs"
        onPress={() => void copyCellList()}
      />
      <Text selectable isTabular>
        {cellList}
      </Text>
      <Text variant="caption" color="textSecondary">
        Worked out from the boundary. Confirm them in the registry.
      </Text>
    </ModalSheet>
  );
}

/** A claim's labelled values. `hasTimeline` says that its dates are already shown. */
export function ClaimFacts({
  claim,
  hasTimeline,
}: {
  claim: Claim;
  hasTimeline: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { pushPanel } = useMapPanels();
  const runWithPro = useProGate();
  const isPro = useIsPro();
  const units = useAtomValue(unitsAtom);
  const courseText = useCourseText(claim.geometry);
  const [isCellListOpen, setIsCellListOpen] = useState(false);
  const { province, tenureId, holder, holderNames } = claim;
  const { registry, tenureRights } = PROVINCES[province];
  const hasSoleHolder = holderNames.length === 1;
  const openHolder = (holderName: string): void => pushPanel('Holder', { holderName });

  return (
    <>
      <Section>
        {claim.name && <ValueRow label="Name" value={claim.name} />}
        {!hasSoleHolder && (
          <ValueRow
            label={holder ? 'Holders' : 'Holder'}
            value={holder ?? `Not in the public data. See ${registry.name}.`}
          />
        )}
        {holderNames.map((holderName) => (
          <ValueRow
            key={holderName}
            label={hasSoleHolder ? 'Holder' : 'Claims of'}
            value={hasSoleHolder ? (holder ?? holderName) : holderName}
            onPress={() => openHolder(holderName)}
          />
        ))}
        {tenureRights.length > 1 && (
          <ValueRow label="Type" value={TENURE_RIGHT_NAMES[claim.tenureRight]} />
        )}
        <ValueRow
          label="Area"
          value={`${formatCount(claim.cellIds.length, 'cell')} · ${formatArea(claim.areaHectares, units)}`}
          onPress={() => setIsCellListOpen(true)}
        />
        {!hasTimeline && claim.issuedAt && (
          <ValueRow label="Issued" value={formatDate(claim.issuedAt)} />
        )}
        {!hasTimeline && claim.expiresAt && (
          <ValueRow label="Due" value={formatDate(claim.expiresAt)} />
        )}
        {claim.kind === 'claim' && claim.isHeld && <RequiredWorkRow claim={claim} />}
        <ValueRow
          label="Staking history"
          trailing={isPro ? undefined : <ProBadge />}
          onPress={() =>
            runWithPro('staking-history', () =>
              navigation.navigate('StakingHistory', { province, tenureId }),
            )
          }
        />
        {claim.isHeld && claim.registryStatus && (
          <ValueRow label="Registry status" value={claim.registryStatus} />
        )}
        {courseText && <ValueRow label="From you" value={courseText} />}
      </Section>
      {isCellListOpen && (
        <CellListSheet cellIds={claim.cellIds} onClose={() => setIsCellListOpen(false)} />
      )}
    </>
  );
}
