import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { addDays, formatDate } from '@mining-claims/core/time/calendar-date';
import { toSentenceCase } from '../../sources/tenure/tenure-fields';
import { TITLE_HISTORY_LAYER_ID } from '../../sources/tenure/title-history-source';
import type { Derivation } from './derivation';
import { streamLapsedTitles } from './derived-layer-repository';

const MAX_AGE_DAYS = 730;
const RECENT_DAYS = 90;

export const EXPIRED_CLAIMS: Derivation = {
  layerId: 'expired-claims',
  listRequiredLayerIds: () => ['claims'],
  optionalLayerIds: [TITLE_HISTORY_LAYER_ID],
  isDaily: true,
  async *generateFeatures(context) {
    const { registry } = PROVINCES[context.province];
    const recentSince = addDays(context.today, -RECENT_DAYS);
    for await (const title of streamLapsedTitles(context, addDays(context.today, -MAX_AGE_DAYS))) {
      const isRecent = title.toDate >= recentSince;
      yield {
        id: title.tenureId,
        name: `Claim ${title.tenureId}`,
        category: isRecent ? 'recent' : 'older',
        commodities: [],
        importance: isRecent ? 0.8 : 0.4,
        value: null,
        attributes: {
          TENURE_NUMBER: title.tenureId,
          ...(title.holder && { HOLDER: title.holder }),
          TENURE_RIGHT: toSentenceCase(title.tenureRight),
          ...(title.fromDate && { ISSUE_DATE: formatDate(title.fromDate) }),
          LAPSE_DATE: formatDate(title.toDate),
          CELL_COUNT: String(title.cellCount),
        },
        recordUrl: registry.getClaimUrl(title.tenureId),
        geometry: title.geometry,
      };
    }
  },
};
