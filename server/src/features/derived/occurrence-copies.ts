import type { FeatureRecord } from '@mining-claims/core/features/feature';
import {
  classifyOccurrenceStatus,
  OCCURRENCE_STATUS_FIELDS,
  type OccurrenceStatus,
} from '../../sources/layers/occurrence-status';
import { selectFeatureRecords } from '../feature-repository';
import type { Derivation } from './derivation';

const OCCURRENCES_LAYER_ID = 'occurrences';

/** `categories` gives the legend category of each status that the layer copies. */
function defineOccurrenceCopy(
  layerId: string,
  categories: Partial<Record<OccurrenceStatus, string>>,
  isIncluded: (occurrence: FeatureRecord) => boolean = () => true,
): Derivation {
  return {
    layerId,
    listRequiredLayerIds: () => [OCCURRENCES_LAYER_ID],
    async *generateFeatures({ database, province }) {
      const occurrences = selectFeatureRecords(database, province)
        .where('layerId', '=', OCCURRENCES_LAYER_ID)
        .stream(1000);
      for await (const occurrence of occurrences) {
        const status = OCCURRENCE_STATUS_FIELDS.map((field) => occurrence.attributes[field]).find(
          Boolean,
        );
        const category = categories[classifyOccurrenceStatus(status)];
        if (category && isIncluded(occurrence)) yield { ...occurrence, category };
      }
    },
  };
}

export const MINES = defineOccurrenceCopy('mines', {
  producer: 'producer',
  'past-producer': 'past-producer',
});

export const GOLD_DEPOSITS = defineOccurrenceCopy(
  'gold-deposits',
  { producer: 'mine', 'past-producer': 'mine', deposit: 'deposit' },
  (occurrence) => occurrence.category === 'gold',
);
