import type { Assessment } from '@mining-claims/core/assessment/assessment';
import { FACTOR_IDS, FACTORS, type FactorId } from '@mining-claims/core/assessment/factors';
import { useNavigation } from '@react-navigation/native';
import { atom, useAtom } from 'jotai';
import Gauge from 'lucide-react-native/icons/gauge';
import { useMemo, type ReactNode } from 'react';
import { ProLock } from '../../account/ProLock';
import { QueryView } from '../../api/QueryView';
import { MapSheet } from '../../map/MapSheet';
import { useProvince } from '../../state/province';
import { IconButton } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { useFactorLayers } from '../use-factor-layers';
import { EvidenceSection } from './EvidenceSection';
import { useAssessment } from './use-assessment';
import { useEvidenceOverlay } from './use-evidence-overlay';

export interface EvidenceParams {
  tenureId: string;
  /** The factor to show first. Null shows all. */
  factorId: FactorId | null;
}

/** The rows of each factor while all factors are shown. */
const OVERVIEW_ROW_COUNT = 3;

/** The factor chosen in the panel that was opened with `params`. It outlasts a record opened over the panel. */
const choiceAtom = atom<{ params: EvidenceParams; factorId: FactorId | null } | null>(null);

interface EvidenceListProps {
  assessment: Assessment;
  params: EvidenceParams;
}

function EvidenceList({ assessment, params }: EvidenceListProps): ReactNode {
  const [choice, setChoice] = useAtom(choiceAtom);
  const { factorId } = choice?.params === params ? choice : params;
  const factors = useMemo(
    () => assessment.factors.filter(({ id }) => factorId === null || id === factorId),
    [assessment, factorId],
  );
  const maxRowCount = factorId === null ? OVERVIEW_ROW_COUNT : undefined;
  useFactorLayers(factorId);
  useEvidenceOverlay(
    assessment.geometry,
    useMemo(
      () => factors.flatMap(({ evidence }) => evidence.slice(0, maxRowCount)),
      [factors, maxRowCount],
    ),
  );
  return (
    <>
      <ChipRow>
        {[null, ...FACTOR_IDS].map((id) => (
          <Chip
            key={id}
            label={id ? FACTORS[id].shortName : 'All'}
            isSelected={id === factorId}
            onPress={() => setChoice({ params, factorId: id })}
          />
        ))}
      </ChipRow>
      {factors.map((factor) => (
        <EvidenceSection key={factor.id} factor={factor} maxRowCount={maxRowCount} />
      ))}
    </>
  );
}

export function EvidencePanel({ params }: { params: EvidenceParams }): ReactNode {
  const navigation = useNavigation();
  const province = useProvince().code;
  const { tenureId } = params;
  const query = useAssessment(province, tenureId);
  return (
    <MapSheet
      eyebrow={`Claim ${tenureId}${query.data ? ` · ${query.data.score} of 100` : ''}`}
      title="The evidence"
      heightFraction={0.46}
      headerAction={
        <IconButton
          icon={Gauge}
          label="Back to the score"
          onPress={() => navigation.navigate('Assessment', { province, tenureId })}
        />
      }
    >
      <ProLock feature="assessment">
        <QueryView query={query}>
          {(assessment) => <EvidenceList assessment={assessment} params={params} />}
        </QueryView>
      </ProLock>
    </MapSheet>
  );
}
