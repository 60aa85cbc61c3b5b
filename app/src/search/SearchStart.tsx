import { formatCoordinate } from '@mining-claims/core/coordinates/format-coordinate';
import { getBoundsCentre } from '@mining-claims/core/geometry/bounds';
import { getCellId, getCellKeyAt } from '@mining-claims/core/grids/staking-grid';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gem from 'lucide-react-native/icons/gem';
import Clock from 'lucide-react-native/icons/clock';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useProvince } from '../state/province';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Footnote } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { SPACING } from '../ui/theme';
import type { RecentSearches } from './recent-searches';

interface SearchStartProps {
  recentSearches: RecentSearches;
  onSelectText(text: string): void;
}

/** What the tab shows before anything is typed: recent searches, and what can be found. */
export function SearchStart({ recentSearches, onSelectText }: SearchStartProps): ReactNode {
  const { name, grid, bounds, publishesHolders } = useProvince();
  const examplePoint = getBoundsCentre(bounds);
  const exampleCellId = getCellId(grid, getCellKeyAt(grid, examplePoint));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {recentSearches.texts.length > 0 && (
        <Column>
          <Section title="Recent">
            {recentSearches.texts.map((text) => (
              <ListRow
                key={text}
                title={text}
                leading={<Icon icon={Clock} size={18} color="textSecondary" />}
                onPress={() => onSelectText(text)}
              />
            ))}
          </Section>
          <Button
            label="Clear recent searches"
            variant="plain"
            onPress={recentSearches.clearTexts}
          />
        </Column>
      )}
      <Section title={`What you can find in ${name}`}>
        <ListRow
          icon={LandPlot}
          title="Claims"
          subtitle={`By number${publishesHolders ? ', holder' : ''} or cell, such as ${exampleCellId}`}
        />
        <ListRow
          icon={Gem}
          title="Geology and old workings"
          subtitle="Occurrences, mines, drill holes, faults and rock units"
        />
        <ListRow icon={MapPin} title="Places" subtitle="Towns, lakes, creeks and hills" />
        <ListRow
          icon={Crosshair}
          title="Coordinates"
          subtitle={`Degrees in any form, or UTM such as ${formatCoordinate(examplePoint, 'utm')}`}
        />
      </Section>
      <Footnote>Place names: Natural Resources Canada, and GeoNames (CC BY 4.0).</Footnote>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
