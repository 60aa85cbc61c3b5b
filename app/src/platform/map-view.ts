import type { LayerSpecification, SourceSpecification } from '@mapbox/mapbox-gl-style-spec';
import type { Bounds, LatLon } from '@mining-claims/core/geometry/types';
import type { ComponentType, Ref } from 'react';

export type MapLayer = Extract<
  LayerSpecification,
  {
    type: 'background' | 'fill' | 'line' | 'circle' | 'symbol' | 'heatmap' | 'raster' | 'hillshade';
  }
>;
export type MapSource = Extract<
  SourceSpecification,
  { type: 'vector' | 'geojson' | 'raster' | 'raster-dem' }
>;

/** Sources and layers in the Mapbox style specification. Layers are listed from the bottom up. */
export interface MapContent {
  sources: Record<string, MapSource>;
  /** Symbol layers name no font: each `MapView` has its own. */
  layers: MapLayer[];
  /** The `raster-dem` source that raises the map into 3D. */
  terrainSourceId?: string;
}

export interface Camera {
  centre: LatLon;
  zoom: number;
  heading: number;
  pitch: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

/** In points from the top-left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export type ScreenBox = [left: number, top: number, right: number, bottom: number];

export interface MapViewHandle {
  moveCamera(camera: Partial<Camera>, durationMs: number): void;
  /** Returns the properties of the features of `layerIds` that are drawn in `box`. */
  queryFeatures(box: ScreenBox, layerIds: string[]): Promise<Record<string, unknown>[]>;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  /** A `mapbox://` style to draw under `content`. Null when `content` has its own base. */
  baseStyleUrl: string | null;
  content: MapContent;
  /** Bundled PNG files at three pixels a point, by the name that layers use. */
  images: Record<string, number>;
  initialCamera: Camera;
  /** A bearer token for the URLs that start with `urlPrefix`, and for no other. */
  tileAuthorization: { urlPrefix: string; token: string } | null;
  /** The height in points of whatever covers the bottom edge. The Mapbox logo sits above it. */
  bottomInset: number;
  onCameraChange(viewport: Viewport, isGesture: boolean): void;
  onIdle(viewport: Viewport): void;
  onPress(point: LatLon, screenPoint: ScreenPoint): void;
  onLongPress(point: LatLon): void;
  /** A style or tile failed to load. May be called many times. */
  onLoadError(): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
