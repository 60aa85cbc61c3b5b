import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProvinceList } from '../onboarding/ProvinceList';
import { currentProvinceAtom, useProvince } from '../state/province';
import { Icon } from '../ui/Icon';
import { ModalSheet } from '../ui/ModalSheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createUseStyles, FLOATING_SHADOW, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** The way to the Search tab, and the province switch. */
export const MapSearchBar = memo(function MapSearchBar(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const province = useProvince();
  const setProvince = useSetAtom(currentProvinceAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row style={styles.bar}>
      <Touchable
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Search', params: { isFocused: true } })
        }
        style={styles.search}
      >
        <Icon icon={Search} />
        <Text
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={styles.prompt}
        >
          Claim, place or coordinates
        </Text>
      </Touchable>
      <View style={styles.divider} />
      <Touchable
        aria-label={`Province: ${province.name}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.province}
      >
        <Text weight="bold" color="primary" maxFontSizeMultiplier={1.3}>
          {province.code}
        </Text>
        <Icon icon={ChevronDown} size={14} color="primary" />
      </Touchable>
      {isPickerOpen && (
        <ModalSheet title="Province" onClose={() => setIsPickerOpen(false)}>
          <ProvinceList
            selectedCode={province.code}
            onSelect={(code) => {
              setIsPickerOpen(false);
              void setProvince(code);
            }}
          />
        </ModalSheet>
      )}
    </Row>
  );
});

const useStyles = createUseStyles((colors) => ({
  bar: { ...FLOATING_SHADOW, borderRadius: 26, backgroundColor: colors.surface },
  search: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  prompt: { flex: 1, fontSize: 16 },
  divider: { width: 1, height: 26, backgroundColor: colors.border },
  province: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.md,
    paddingRight: 14,
  },
}));
