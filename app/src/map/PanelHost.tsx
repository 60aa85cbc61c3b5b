import { useFocusEffect } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useCallback, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { BackHandler, Platform } from 'react-native';
import { PANELS } from '../navigation/panels';
import { StateView } from '../ui/StateView';
import { useMapPanels, type OpenPanel } from './map-panels';
import { MapSheet } from './MapSheet';

function CrashedPanel({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <MapSheet title="Couldn’t show this">
      <StateView
        icon={TriangleAlert}
        tone="warning"
        title="This stopped working"
        message="The map and your saved work are not affected."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </MapSheet>
  );
}

/** Renders the top panel. The Android back button closes it. */
export const PanelHost = memo(function PanelHost({ panel }: { panel: OpenPanel }): ReactNode {
  const { closePanel } = useMapPanels();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closePanel();
        return true;
      });
      return () => subscription.remove();
    }, [closePanel]),
  );

  const Panel = PANELS[panel.name].component as ComponentType<{ params: unknown }>;
  return (
    <ErrorBoundary key={panel.key} FallbackComponent={CrashedPanel}>
      <Panel params={panel.params} />
    </ErrorBoundary>
  );
});
