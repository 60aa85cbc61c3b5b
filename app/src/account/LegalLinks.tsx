import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../state/services';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SPACING, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const LEGAL_PAGES = [
  { path: '/legal/terms', label: 'Terms of use' },
  { path: '/legal/privacy', label: 'Privacy policy' },
];

export function LegalLinks(): ReactNode {
  const { apiUrl, system } = useServices();
  return (
    <Row justify="center" isWrapping>
      {LEGAL_PAGES.map(({ path, label }) => (
        <Touchable
          key={path}
          role="link"
          onPress={() => void system.openUrl(apiUrl + path)}
          style={styles.link}
        >
          <Text variant="caption" weight="semibold" color="primary">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
