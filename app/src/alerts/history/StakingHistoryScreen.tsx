import {
  stakingHistorySchema,
  type StakingHistory,
} from '@mining-claims/core/alerts/staking-history';
import { getCellId, type CellKey } from '@mining-claims/core/grids/staking-grid';
import type { ProvinceCode, ProvinceConfig } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { formatNumber } from '@mining-claims/core/text/format-number';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { ProLock } from '../../account/ProLock';
import { QueryView } from '../../api/QueryView';
import { OfficialLinkRow } from '../../records/OfficialLinkRow';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { StateView } from '../../ui/StateView';
import { Text } from '../../ui/Text';
import { useAlertQuery } from '../use-alert-query';
import { TimelineItem, TimelineNode } from './TimelineItem';

export type HistorySubject = { province: ProvinceCode } & (
  { tenureId: string } | { cellKey: CellKey }
);

interface TimelineProps {
  province: ProvinceConfig;
  history: StakingHistory;
}

function Timeline({ province, history }: TimelineProps): ReactNode {
  const { periods, periodCount, publishedSince, recordedSince } = history;
  const [knownSince] = [publishedSince, recordedSince].filter((date) => date !== null).sort();
  if (knownSince === undefined)
    return (
      <StateView
        icon={History}
        tone="warning"
        title="Claims not loaded"
        message={`There is no title data for ${province.name} yet.`}
      />
    );
  const source = publishedSince
    ? `From the records that ${province.name} publishes, and our nightly checks.`
    : 'From our nightly checks of the registry, so a change may be dated a day late.';
  return (
    <Column>
      {periods.length === 0 && (
        <TimelineNode>
          <Text weight="semibold">No title on record</Text>
        </TimelineNode>
      )}
      {periods.map((period, index) => (
        <TimelineItem
          key={index}
          period={period}
          totalCellCount={history.cellCount}
          isRightShown={province.tenureRights.length > 1}
        />
      ))}
      <TimelineNode isLast>
        {periodCount > periods.length && (
          <Notice
            message={`${formatNumber(periodCount - periods.length)} older records aren’t shown. Open a single cell for its whole history.`}
          />
        )}
        <Text variant="caption" weight="semibold">
          History is known from {formatDate(knownSince)}
        </Text>
        <Text variant="caption" color="textSecondary">
          Titles that ended earlier aren’t shown. {source}
          {!province.publishesHolders && ' Holders aren’t published.'}
        </Text>
      </TimelineNode>
    </Column>
  );
}

function SubjectHistory({ subject }: { subject: HistorySubject }): ReactNode {
  const province = PROVINCES[subject.province];
  const { code, grid, registry } = province;
  const { title, path, url } =
    'tenureId' in subject
      ? {
          title: `Claim ${subject.tenureId}`,
          path: `claims/${encodeURIComponent(subject.tenureId)}`,
          url: registry.getClaimUrl(subject.tenureId),
        }
      : {
          title: `Cell ${getCellId(grid, subject.cellKey)}`,
          path: `cells/${subject.cellKey}`,
          url: registry.url,
        };
  const query = useAlertQuery(`/provinces/${code}/${path}/history`, stakingHistorySchema);
  return (
    <>
      <Column>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">Who has held this ground · {province.name}</Text>
      </Column>
      <QueryView query={query}>
        {(history) => <Timeline province={province} history={history} />}
      </QueryView>
      <Section footer="Not a title search, and not legal advice.">
        <OfficialLinkRow
          title={`Open in ${registry.name}`}
          subtitle="The official record"
          url={url}
        />
      </Section>
    </>
  );
}

export function StakingHistoryScreen({ route }: { route: { params: HistorySubject } }): ReactNode {
  return (
    <Screen title="Staking history">
      <ProLock feature="staking-history">
        <SubjectHistory subject={route.params} />
      </ProLock>
    </Screen>
  );
}
