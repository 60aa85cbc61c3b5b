import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { currentProvinceAtom } from '../state/province';
import { Footnote } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SPACING, THEMES } from '../ui/theme';
import { ClaimsIllustration, ILLUSTRATION_BACKGROUND } from './ClaimsIllustration';
import { ProvinceList } from './ProvinceList';

export function ProvincePickerScreen(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const setProvince = useSetAtom(currentProvinceAtom);

  function selectProvince(code: ProvinceCode): void {
    void setProvince(code);
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'SignIn', params: { isOnboarding: true } }],
    });
  }

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <Column gap="sm" justify="flex-end" style={styles.hero}>
        <ClaimsIllustration />
        <Text role="heading" variant="largeTitle" style={styles.heroText}>
          Know the ground{'\n'}before you go.
        </Text>
        <Text style={styles.heroText}>Claims and geology, refreshed every night.</Text>
      </Column>
      <Column gap="lg" style={styles.body}>
        <ProvinceList title="Where do you prospect?" onSelect={selectProvince} />
        <Footnote>
          Independent of any government. Not legal advice: confirm with the provincial registry
          before you stake.
        </Footnote>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    paddingTop: 190,
    padding: SPACING.xl,
    paddingBottom: SPACING.xxl,
    overflow: 'hidden',
    backgroundColor: ILLUSTRATION_BACKGROUND,
  },
  heroText: { color: THEMES.dark.colors.text },
  body: { padding: SPACING.lg, paddingTop: SPACING.xl },
});
