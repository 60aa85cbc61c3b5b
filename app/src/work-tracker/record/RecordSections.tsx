import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { formatCount } from '@mining-claims/core/text/format-number';
import { formatEffort } from '@mining-claims/core/work-tracker/work-totals';
import { formatAmount } from '@mining-claims/core/work-tracker/worksheets/common-blocks';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactNode } from 'react';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { StateView } from '../../ui/StateView';
import { Text } from '../../ui/Text';
import type { WorkRecord } from '../use-work-record';

export function TotalsSection({ record: { rules, totals } }: { record: WorkRecord }): ReactNode {
  const excessCents = totals.overheadCents - totals.creditedOverheadCents;
  if (totals.categoryTotals.length === 0)
    return (
      <StateView
        icon={Sigma}
        title="Nothing to total yet"
        message="Each category’s cost, hours and quantity add up here."
      />
    );
  return (
    <Section>
      {totals.categoryTotals.map(({ category, entries, costCents }) => (
        <ListRow
          key={category.id}
          title={category.label}
          subtitle={[formatCount(entries.length, 'entry', 'entries'), formatEffort(entries)]
            .filter(Boolean)
            .join(' · ')}
          trailing={<Text isTabular>{formatAmount(costCents)}</Text>}
        />
      ))}
      {excessCents > 0 && (
        <ListRow
          title="Overhead above the cap"
          subtitle={`Overhead counts up to ${rules.overheadCapPercent}% of the other work`}
          trailing={
            <Text color="warning" isTabular>
              −{formatAmount(excessCents)}
            </Text>
          }
        />
      )}
      <ListRow
        title="Total that counts"
        trailing={
          <Text variant="headline" isTabular>
            {formatAmount(totals.creditedCents)}
          </Text>
        }
      />
    </Section>
  );
}

export function WorksheetSection({
  record: { province, tenureId, rules },
}: {
  record: WorkRecord;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Section
      footer={`A worksheet is a PDF to file from, not the official form. File through ${PROVINCES[province].registry.name}.`}
    >
      {rules.worksheets.map(({ id: worksheetId, name, subtitle }) => (
        <ListRow
          key={worksheetId}
          icon={FileText}
          title={name}
          subtitle={subtitle}
          onPress={() => navigation.navigate('Worksheet', { province, tenureId, worksheetId })}
        />
      ))}
    </Section>
  );
}
