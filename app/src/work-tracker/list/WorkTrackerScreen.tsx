import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { formatClaimKey, type ClaimKey } from '@mining-claims/core/work-tracker/work-period';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSavedItems } from '../../saved-items/saved-item-state';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Footnote } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { StateView } from '../../ui/StateView';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatClaimTitle, useWorkRecord } from '../use-work-record';
import { claimFactsAtom, entryDraftsAtom } from '../work-state';
import { useIsWorkLocked, WorkGate, WorkNotice } from '../WorkAccess';
import { ClaimStatusBadge, WorkProgress } from '../WorkProgress';
import { AddClaimSheet } from './AddClaimSheet';

const LAST_DATE = '9999-12-31';

/** Returns the claims that were added or have an entry or a draft, the earliest due first. */
function useWorkClaims(): ClaimKey[] {
  const factsByKey = useAtomValue(claimFactsAtom);
  const claims = [
    ...useSavedItems('work-entry'),
    ...useAtomValue(entryDraftsAtom),
    ...useSavedItems('tracked-claim'),
  ].map(({ province, tenureId }) => ({ province, tenureId }));
  const claimsByKey = new Map(claims.map((claim) => [formatClaimKey(claim), claim]));

  function getSortKey(claim: ClaimKey): string {
    const facts = factsByKey[formatClaimKey(claim)];
    const dueDate = facts?.removedAt ? null : facts?.expiresAt;
    return `${dueDate ?? LAST_DATE} ${formatClaimKey(claim)}`;
  }

  return [...claimsByKey.values()].sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}

function ClaimCard({ claimKey }: { claimKey: ClaimKey }): ReactNode {
  const navigation = useNavigation();
  const record = useWorkRecord(claimKey);
  const subtitle = [record.facts?.name, PROVINCES[claimKey.province].name]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable style={styles.item} onPress={() => navigation.navigate('WorkRecord', claimKey)}>
      <Card>
        <Row gap="sm">
          <Row gap="sm" justify="space-between" isFlexible isWrapping>
            <Column style={styles.title}>
              <Text variant="headline">{formatClaimTitle(claimKey)}</Text>
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            </Column>
            <ClaimStatusBadge record={record} />
          </Row>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Row>
        {record.isLoading ? <SkeletonBlock height={36} /> : <WorkProgress record={record} />}
      </Card>
    </Touchable>
  );
}

export function WorkTrackerScreen(): ReactNode {
  const claims = useWorkClaims();
  const isLocked = useIsWorkLocked();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add a claim', onPress: () => setIsAdding(true) };
  const hasList = !isLocked && claims.length > 0;
  return (
    <Screen
      title="Work tracker"
      isScrollable={!hasList}
      footer={hasList && <Button icon={Plus} {...addAction} />}
    >
      <WorkGate>
        {hasList ? (
          <FlashList
            data={claims}
            keyExtractor={formatClaimKey}
            renderItem={({ item }) => <ClaimCard claimKey={item} />}
            // Claims move as their due dates load, and the list must stay at its top.
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            ListHeaderComponent={<WorkNotice />}
            ListFooterComponent={
              <Column style={styles.footer}>
                <Footnote>
                  Amounts are estimates. Work counts only once you file it with the registry.
                </Footnote>
              </Column>
            }
          />
        ) : (
          <StateView
            icon={ClipboardList}
            title="Keep your claims in good standing"
            message="Log days, costs and receipts as you go. See what is left to spend by the due date, and print the worksheets to file from."
            action={addAction}
          />
        )}
      </WorkGate>
      {isAdding && <AddClaimSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.md },
  title: { flexShrink: 1 },
  footer: { paddingVertical: SPACING.lg },
});
