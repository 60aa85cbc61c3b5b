import type { Assessment } from '@mining-claims/core/assessment/assessment';
import {
  countUnmeasuredPoints,
  formatAssessment,
  summarizeAssessment,
} from '@mining-claims/core/assessment/describe-assessment';
import type { FactorId } from '@mining-claims/core/assessment/factors';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { useAtomValue } from 'jotai';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ProLock } from '../../account/ProLock';
import { QueryView } from '../../api/QueryView';
import { useMapPanels } from '../../map/map-panels';
import { unitsAtom } from '../../settings/preferences';
import { useServices } from '../../state/services';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Footnote } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SkeletonBlock, SkeletonList } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ScoreRing } from '../ScoreRing';
import { FactorRow } from './FactorRow';
import { useAssessment } from './use-assessment';

export interface AssessmentParams {
  province: ProvinceCode;
  tenureId: string;
}

function AssessmentSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={120} />
      <SkeletonList rowCount={5} />
    </>
  );
}

function AssessmentDetails({ assessment }: { assessment: Assessment }): ReactNode {
  const { openPanel } = useMapPanels();
  const { province, tenureId, score, factors } = assessment;
  const { headline, text } = summarizeAssessment(assessment);
  const unmeasuredPoints = countUnmeasuredPoints(assessment);
  const showEvidence = (factorId: FactorId | null): void =>
    openPanel('Evidence', { tenureId, factorId }, province);
  return (
    <>
      <Row gap="lg">
        <ScoreRing score={score} />
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="subtitle">
            {headline}
          </Text>
          <Text color="textSecondary">{text}</Text>
        </Column>
      </Row>
      <Section title="What makes up the score">
        {factors.map((factor) => (
          <FactorRow key={factor.id} factor={factor} onPress={() => showEvidence(factor.id)} />
        ))}
      </Section>
      <Button
        icon={MapIcon}
        label="Show the evidence on the map"
        onPress={() => showEvidence(null)}
      />
      <Footnote>
        {unmeasuredPoints > 0 && `${unmeasuredPoints} of the 100 points have no data here. `}
        The score sums up public records for hard-rock gold. It is not a valuation.
      </Footnote>
    </>
  );
}

export function AssessmentScreen({ route }: { route: { params: AssessmentParams } }): ReactNode {
  const { province, tenureId } = route.params;
  const { system } = useServices();
  const units = useAtomValue(unitsAtom);
  const query = useAssessment(province, tenureId);
  const assessment = query.data;
  return (
    <Screen
      title={`Claim ${tenureId}`}
      headerAction={
        assessment && (
          <IconButton
            icon={Share}
            label="Share assessment"
            onPress={() => void system.shareText(formatAssessment(assessment, units))}
          />
        )
      }
    >
      <ProLock feature="assessment">
        <QueryView query={query} skeleton={<AssessmentSkeleton />}>
          {(data) => <AssessmentDetails assessment={data} />}
        </QueryView>
      </ProLock>
    </Screen>
  );
}
