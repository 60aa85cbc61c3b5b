import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import { PROSPECTING_RULES } from '@mining-claims/core/prospecting/prospecting-rules';
import type { Charge } from '@mining-claims/core/staking/staking-quote';
import { formatCount, formatMoney } from '@mining-claims/core/text/format-number';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { OfficialLinkRow } from '../../records/OfficialLinkRow';
import { useProvince } from '../../state/province';
import { useServices } from '../../state/services';
import { Button } from '../../ui/Button';
import { Card, Section, SectionTitle } from '../../ui/Card';
import { ListRow, ValueRow } from '../../ui/ListRow';
import { ModalSheet } from '../../ui/ModalSheet';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { IncompleteCheckNotice } from './GroundNotices';
import type { GroundCheck } from './use-ground-check';
import type { StakingQuote } from './use-staking-quote';

function formatAmount({ amountCents, isConfirmed }: Charge): string {
  return `${formatMoney(amountCents)}${isConfirmed ? '' : ' (unconfirmed)'}`;
}

function CostSection({ quote: { fee, work, groups } }: { quote: StakingQuote }): ReactNode {
  const { isDiscretionary, firstTermYears, titleNoun, maxGroupCellCount } =
    PROSPECTING_RULES[useProvince().code];
  if (!fee) return null;
  return (
    <Section
      title="What it costs"
      footer={`Canadian dollars, as of ${formatDate(fee.updatedOn)}. One ${titleNoun} takes up to ${maxGroupCellCount} cells that share sides.`}
    >
      <ValueRow label="Comes to" value={formatCount(groups.length, titleNoun)} />
      <ValueRow label={isDiscretionary ? 'To apply' : 'To stake'} value={formatAmount(fee)} />
      {work && (
        <ValueRow
          label={`Work within ${formatCount(firstTermYears, 'year')}`}
          value={formatAmount(work)}
        />
      )}
    </Section>
  );
}

function RequirementsSection(): ReactNode {
  const { code, registry } = useProvince();
  const { prerequisites, stakingProcess } = PROSPECTING_RULES[code];
  return (
    <Section title="What you need" footer={stakingProcess}>
      {prerequisites.map(({ title, description }) => (
        <ListRow key={title} icon={BadgeCheck} title={title} subtitle={description} />
      ))}
      <OfficialLinkRow
        title={`Open ${registry.name}`}
        subtitle="The province’s registry"
        url={registry.url}
      />
    </Section>
  );
}

interface StakingDetailsSheetProps {
  quote: StakingQuote;
  check: GroundCheck;
  description: string;
  onDeselect(cellKeys: CellKey[]): void;
  onClose(): void;
}

export function StakingDetailsSheet({
  quote,
  check,
  description,
  onDeselect,
  onClose,
}: StakingDetailsSheetProps): ReactNode {
  const { system } = useServices();
  const { code, name } = useProvince();
  const verb = PROSPECTING_RULES[code].isDiscretionary ? 'apply' : 'stake';
  if (quote.cellCount === 0)
    return (
      <ModalSheet title={`How to ${verb} in ${name}`} onClose={onClose}>
        <RequirementsSection />
      </ModalSheet>
    );

  const warnedKeys = [...new Set(check.warnings.flatMap((warning) => warning.cellKeys))];
  return (
    <ModalSheet title={`Before you ${verb}`} onClose={onClose}>
      <IncompleteCheckNotice check={check} />
      {warnedKeys.length > 0 && (
        <Column gap="sm">
          {check.warnings.map(({ headline, detail }) => (
            <Notice key={`${headline} ${detail}`} title={headline} message={detail} />
          ))}
          <Button
            variant="secondary"
            label={`Deselect ${formatCount(warnedKeys.length, 'cell')} with a warning`}
            onPress={() => {
              onDeselect(warnedKeys);
              onClose();
            }}
          />
        </Column>
      )}
      <CostSection quote={quote} />
      <RequirementsSection />
      <Column gap="sm">
        <SectionTitle>Tract description</SectionTitle>
        <Card>
          <Text variant="caption" isTabular selectable>
            {description}
          </Text>
        </Card>
        <Button
          variant="secondary"
          icon={Share}
          label="Share tract description"
          onPress={() => void system.shareText(description)}
        />
      </Column>
    </ModalSheet>
  );
}
