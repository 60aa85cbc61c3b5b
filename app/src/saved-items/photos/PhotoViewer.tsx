import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '../../api/describe-error';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { StateView } from '../../ui/StateView';
import { Text } from '../../ui/Text';
import { SPACING, TOUCH_TARGET, useTheme } from '../../ui/theme';
import { usePhotoUri, type PhotoOwner } from './Thumbnail';
import { ZoomableImage } from './ZoomableImage';

const ERROR_MESSAGES = { photo_not_found: 'The phone that took it hasn’t uploaded it yet.' };

interface PhotoViewerProps {
  item: PhotoOwner;
  photoIds: string[];
  initialPhotoId: string;
  onRemove?(photoId: string): void;
  onClose(): void;
}

/** Shows an item's photos on the whole screen. It is open while it is rendered. */
export function PhotoViewer({
  item,
  photoIds,
  initialPhotoId,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const { data: uri, error, mutate } = usePhotoUri(item, photoId);
  const index = photoIds.indexOf(photoId);
  const title = photoIds.length > 1 ? `Photo ${index + 1} of ${photoIds.length}` : 'Photo';
  const moveBy = (step: number): void => setPhotoId(photoIds[index + step] ?? photoId);

  function renderPhoto(): ReactNode {
    if (uri) return <ZoomableImage key={photoId} uri={uri} label={title} onSwipe={moveBy} />;
    if (!error)
      return <ActivityIndicator aria-label="Loading" color={colors.text} style={{ flex: 1 }} />;
    return (
      <StateView
        icon={CloudOff}
        tone="neutral"
        title="This photo isn’t on this phone yet"
        message={describeError(error, ERROR_MESSAGES)}
        action={{ label: 'Retry', onPress: () => void mutate() }}
      />
    );
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          backgroundColor: colors.background,
        }}
      >
        <Row style={{ padding: SPACING.xs }}>
          <IconButton icon={X} label="Close" onPress={onClose} />
          <Column isFlexible>
            <Text role="heading" variant="headline" align="center">
              {title}
            </Text>
          </Column>
          <View style={{ width: TOUCH_TARGET }}>
            {onRemove && (
              <IconButton
                icon={Trash}
                label="Remove photo"
                color="danger"
                onPress={() => onRemove(photoId)}
              />
            )}
          </View>
        </Row>
        {renderPhoto()}
        {photoIds.length > 1 && (
          <Row gap="xxl" justify="center" style={{ padding: SPACING.md }}>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              isFilled
              isDisabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              isFilled
              isDisabled={index === photoIds.length - 1}
              onPress={() => moveBy(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}
