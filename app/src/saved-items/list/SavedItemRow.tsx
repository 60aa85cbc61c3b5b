import type { LatLon } from '@mining-claims/core/geometry/types';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { getItemTitle, type PlacedItem } from '@mining-claims/core/saved-items/saved-item';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { IconWell } from '../../ui/Icon';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { describeCourse, formatCreationDate, KIND_STYLES } from '../describe-item';
import { Thumbnail } from '../photos/Thumbnail';
import { SyncBadge } from '../SyncBadge';

const PICTURE_SIZE = 52;

interface SavedItemRowProps {
  item: PlacedItem;
  userPosition: LatLon | null;
  onPress(): void;
}

export function SavedItemRow({ item, userPosition, onPress }: SavedItemRowProps): ReactNode {
  const units = useAtomValue(unitsAtom);
  const currentProvince = useProvince();
  const { icon, tone } = KIND_STYLES[item.kind];
  const [photoId] = item.photoIds;
  const details = [
    formatCreationDate(item),
    item.province !== currentProvince.code && PROVINCES[item.province].name,
    userPosition && describeCourse(userPosition, item.point, units),
    item.photoIds.length > 1 && formatCount(item.photoIds.length, 'photo'),
  ];
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {photoId ? (
        <Thumbnail item={item} photoId={photoId} size={PICTURE_SIZE} />
      ) : (
        <IconWell icon={icon} tone={tone} size={PICTURE_SIZE} />
      )}
      <Column isFlexible style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {getItemTitle(item)}
        </Text>
        {item.kind === 'note' && item.body !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {item.body}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <SyncBadge item={item} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingVertical: SPACING.md,
  },
  texts: { gap: 2 },
});
