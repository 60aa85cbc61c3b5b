import { act, waitFor } from '@testing-library/react-native';
import { useImperativeHandle, useLayoutEffect } from 'react';
import { View } from 'react-native';

const SCREEN_SIZE = { width: 390, height: 844 };

function toViewport(camera) {
  const halfWidth = (SCREEN_SIZE.width * 180) / (512 * 2 ** camera.zoom);
  const halfHeight =
    ((halfWidth * SCREEN_SIZE.height) / SCREEN_SIZE.width) *
    Math.cos((camera.centre.lat * Math.PI) / 180);
  const { lat, lon } = camera.centre;
  return {
    ...camera,
    bounds: [lon - halfWidth, lat - halfHeight, lon + halfWidth, lat + halfHeight],
  };
}

/** A `MapView` that draws nothing. It records its props and camera, and plays the user's gestures. */
export function createFakeMap() {
  let drawnFeatures = {};

  function setCamera(change, isGesture) {
    map.camera = { ...map.camera, ...change };
    map.props.onCameraChange(toViewport(map.camera), isGesture);
    map.props.onIdle(toViewport(map.camera));
  }

  const map = {
    props: null,
    camera: null,

    MapView(props) {
      map.props = props;
      useImperativeHandle(props.ref, () => ({
        moveCamera: (change) => setCamera(change, false),
        queryFeatures: async (_box, layerIds) =>
          map.props.content.layers
            .filter((layer) => layerIds.includes(layer.id))
            .flatMap((layer) => drawnFeatures[layer.source] ?? []),
      }));
      // A passive effect could run after the test's first `panTo`, and undo it.
      useLayoutEffect(() => setCamera(props.initialCamera, false), [props.initialCamera]);
      return <View testID="map" />;
    },

    /** Taps `point`. `featuresBySourceId` has the properties of what is drawn there. A catalog layer's source ID is its layer ID. */
    async press(point, featuresBySourceId = {}) {
      for (const sourceId of Object.keys(featuresBySourceId))
        await waitFor(() => expect(map.props.content.sources).toHaveProperty([sourceId]));
      drawnFeatures = featuresBySourceId;
      await act(async () => map.props.onPress(point, { x: 0, y: 0 }));
    },

    longPress: (point) => act(async () => map.props.onLongPress(point)),

    panTo: (centre, zoom = map.camera.zoom) => act(async () => setCamera({ centre, zoom }, true)),

    /** Pans to ground whose tiles never arrive. */
    panWithoutIdle: (centre) =>
      act(async () => map.props.onCameraChange(toViewport({ ...map.camera, centre }), true)),
  };
  return map;
}
