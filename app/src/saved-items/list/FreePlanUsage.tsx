import { FREE_ITEM_LIMITS } from '@mining-claims/core/saved-items/save-rules';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { entitlementAtom } from '../../account/entitlement';
import { useProGate } from '../../account/use-pro-gate';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useSavedItems } from '../saved-item-state';

/** Renders nothing for Pro. */
export function FreePlanUsage(): ReactNode {
  const runWithPro = useProGate();
  const noteCount = useSavedItems('note').length;
  const favouriteCount = useSavedItems('favourite').length;
  if (useAtomValue(entitlementAtom) !== 'free') return null;
  const { note: noteLimit, favourite: favouriteLimit } = FREE_ITEM_LIMITS;
  const isOverLimit = noteCount > noteLimit || favouriteCount > favouriteLimit;
  return (
    <Column style={{ paddingTop: SPACING.lg }}>
      <Footnote>
        {isOverLimit
          ? `You can read and edit everything here. The free plan holds ${noteLimit} notes and ${favouriteLimit} favourites, so new saves need Pro.`
          : `Free plan: ${noteCount} of ${noteLimit} notes and ${favouriteCount} of ${favouriteLimit} favourites`}
      </Footnote>
      <Button
        label="Save without limits"
        variant="plain"
        onPress={() => runWithPro('unlimited-saves', () => {})}
      />
    </Column>
  );
}
