import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Section } from './Card';
import { Column, Row } from './Stack';
import { useTheme } from './theme';

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(12, height / 2),
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
}

/** The outline of a `Section` of `ListRow`s that is loading. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Section>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={{ padding: 14 }}>
            <SkeletonBlock width={40} height={40} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '40%'} height={12} />
              <SkeletonBlock width={index % 2 === 0 ? '75%' : '85%'} height={10} />
            </Column>
          </Row>
        ))}
      </Section>
    </View>
  );
}
