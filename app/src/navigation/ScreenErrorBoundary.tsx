import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { StateView } from '../ui/StateView';
import { SPACING, useTheme } from '../ui/theme';

function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={{ flex: 1, padding: SPACING.lg, backgroundColor: colors.background }}>
      <StateView
        icon={TriangleAlert}
        tone="warning"
        title="This screen stopped working"
        message="Your notes, drafts and downloads are safe on this phone."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
        secondaryAction={
          navigation.canGoBack() ? { label: 'Go back', onPress: navigation.goBack } : undefined
        }
      />
    </View>
  );
}

/** Keeps a crash to the screen that it happened on. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}
