import { formatCoordinate } from '@mining-claims/core/coordinates/format-coordinate';
import type { LatLon } from '@mining-claims/core/geometry/types';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useRef, type ReactNode } from 'react';
import { Crosshair } from '../../map/Crosshair';
import { useViewport } from '../../map/map-camera';
import { useMapPanels } from '../../map/map-panels';
import { MapToolBar, MapToolSheet } from '../../map/MapTool';
import { coordinateFormatAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LocationProblemNotice } from '../LocationProblemNotice';
import { useUserPosition } from '../use-user-position';

export function NewNotePanel(): ReactNode {
  const navigation = useNavigation();
  const { closePanel } = useMapPanels();
  const province = useProvince().code;
  const centre = useViewport()?.centre;
  const coordinateFormat = useAtomValue(coordinateFormatAtom);
  const { isLocating, problem, requestPosition } = useUserPosition();

  // A fix can take a minute, and the user may have closed the panel by then.
  const isOpenRef = useRef(false);
  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  function openEditor({ lat, lon }: LatLon, accuracyMetres: number | null): void {
    closePanel();
    navigation.navigate('NoteEditor', {
      subject: { province, label: '', point: { lat, lon }, record: null },
      accuracyMetres,
    });
  }

  async function openEditorAtPosition(): Promise<void> {
    const position = await requestPosition();
    if (position && isOpenRef.current) openEditor(position, position.accuracyMetres);
  }

  return (
    <>
      <Crosshair />
      <MapToolBar title="Where is this note?" />
      <MapToolSheet
        footer={
          <>
            <Button
              label="At my position"
              icon={Navigation}
              isBusy={isLocating}
              onPress={() => void openEditorAtPosition()}
            />
            <Button
              label="At the crosshair"
              icon={CrosshairIcon}
              variant="secondary"
              isDisabled={!centre}
              onPress={() => centre && openEditor(centre, null)}
            />
          </>
        }
      >
        {problem ? (
          <LocationProblemNotice problem={problem} purpose="put a note where you stand" />
        ) : (
          <Column align="center">
            <Text variant="headline" isTabular align="center">
              {centre && formatCoordinate(centre, coordinateFormat)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              Move the map to aim the crosshair
            </Text>
          </Column>
        )}
      </MapToolSheet>
    </>
  );
}
