import type { TitleSummary } from '@mining-claims/core/ground/cell-conditions';
import type { Restriction } from '@mining-claims/core/ground/restrictions';
import { findLayer } from '@mining-claims/core/layers/catalog';
import type { CellStatus } from '@mining-claims/core/nearby/cell-status';
import type { PointReport } from '@mining-claims/core/nearby/what-is-here';
import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { joinDetails } from '@mining-claims/core/search/create-entries';
import type { CalendarDate } from '@mining-claims/core/time/calendar-date';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { TENURE_RIGHT_NAMES } from '../../claims/describe-claim';
import { LayerSymbol } from '../../layers/LayerSymbol';
import { useLayerList } from '../../layers/use-layer-list';
import { useMapPanels } from '../../map/map-panels';
import { useAnsweringPackDate } from '../../offline/server-speed';
import { useProvince } from '../../state/province';
import { Section } from '../../ui/Card';
import type { IconComponent } from '../../ui/Icon';
import { ListRow, ValueRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import type { Tone } from '../../ui/theme';
import { TitleRow } from '../TitleRow';
import { describeCell } from './describe-cell';

const ICONS_BY_TONE: Partial<Record<Tone, IconComponent>> = {
  primary: CircleCheck,
  warning: TriangleAlert,
  danger: Ban,
};

function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

/** The date of the claims that answer: a pack may be weeks older than the server's. */
function useClaimsDate(): CalendarDate | undefined {
  const { code } = useProvince();
  const packDate = useAnsweringPackDate();
  const updatedAt = useLayerList(code).data?.layers.find(({ id }) => id === 'claims')?.updatedAt;
  return packDate ?? (updatedAt ? getProvinceDate(code, new Date(updatedAt)) : undefined);
}

function VerdictNotice({ status }: { status: CellStatus }): ReactNode {
  const province = useProvince();
  const { title, message, tone } = describeCell(status, province, useClaimsDate());
  const prefix =
    province.tenureRights.length > 1 ? `${TENURE_RIGHT_NAMES[status.tenureRight]}: ` : '';
  return <Notice title={prefix + title} message={message} tone={tone} icon={ICONS_BY_TONE[tone]} />;
}

/** Whether the cell can be staked, for each right. */
export function CellVerdicts({ report: { ground } }: { report: PointReport }): ReactNode {
  const { name } = useProvince();
  if (ground.length === 0)
    return (
      <Notice
        title={`Outside ${name}`}
        message="Switch province on the map to see claims and geology elsewhere."
      />
    );
  return (
    <Column gap="sm">
      {ground.map((status) => (
        <VerdictNotice key={status.tenureRight} status={status} />
      ))}
    </Column>
  );
}

function HoldingTitleRow({
  title,
  isAtPoint,
}: {
  title: TitleSummary;
  isAtPoint: boolean;
}): ReactNode {
  const { pushPanel } = useMapPanels();
  return (
    <TitleRow
      title={title}
      name={title.tenureId}
      detail={joinDetails([
        title.typeLabel,
        title.holder,
        isAtPoint ? null : 'elsewhere in the cell',
      ])}
      onPress={() => pushPanel('Claim', { tenureId: title.tenureId })}
    />
  );
}

function RestrictionRow({ restriction }: { restriction: Restriction }): ReactNode {
  const { code } = useProvince();
  const { pushPanel } = useMapPanels();
  const { layerId, featureId, name, label, effect } = restriction;
  const layer = findLayer(code, layerId);
  return (
    <ListRow
      title={name ?? label}
      subtitle={joinDetails([
        name && label,
        effect === 'closed' ? 'No staking' : 'Conditions apply',
      ])}
      leading={layer && <LayerSymbol layer={layer} />}
      onPress={() => pushPanel('Feature', { layerId, featureId })}
    />
  );
}

/** The cell, with the titles and restrictions on it. */
export function CellSection({
  report: { ground, titlesAtPoint },
}: {
  report: PointReport;
}): ReactNode {
  const navigation = useNavigation();
  const { code: province } = useProvince();
  const [cell] = ground;
  if (!cell) return null;
  const titles = removeDuplicates(
    [...titlesAtPoint, ...ground.flatMap(({ heldBy }) => heldBy)],
    ({ tenureId }) => tenureId,
  );
  const getRestrictionKey = ({ layerId, featureId }: Restriction): string =>
    `${layerId}/${featureId}`;
  const restrictions = removeDuplicates(
    ground.flatMap((status) => status.restrictions),
    getRestrictionKey,
  );
  return (
    <Section>
      {titles.map((title) => (
        <HoldingTitleRow
          key={title.tenureId}
          title={title}
          isAtPoint={titlesAtPoint.some(({ tenureId }) => tenureId === title.tenureId)}
        />
      ))}
      {restrictions.map((restriction) => (
        <RestrictionRow key={getRestrictionKey(restriction)} restriction={restriction} />
      ))}
      <ValueRow label="Cell" value={cell.cellId} />
      <ValueRow
        label="Staking history"
        onPress={() => navigation.navigate('StakingHistory', { province, cellKey: cell.cellKey })}
      />
    </Section>
  );
}
