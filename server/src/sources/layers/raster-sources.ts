import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { RasterSource } from '../source-definition';
import { listLayerIdRange, NOVA_SCOTIA_GEOSCIENCE_URL } from '../service-locations';

const ARCGIS_IMAGE_QUERY = 'bbox={bbox-epsg-3857}&bboxSR=3857&imageSR=3857&size=256,256&f=image';

function getExportTemplate(serviceUrl: string, layerIds: number[]): string {
  return `${serviceUrl}/export?${ARCGIS_IMAGE_QUERY}&format=png32&transparent=true&layers=show:${layerIds.join(',')}`;
}

const NOVA_SCOTIA_GEOPHYSICS = [
  // The service's name is misspelt in its URL.
  { layerId: 'aeromagnetics', service: 'areomagnetic', layerIds: listLayerIdRange(79, 90) },
  { layerId: 'radiometrics', service: 'radiometric', layerIds: [9] },
  { layerId: 'gravity', service: 'gravity', layerIds: [1, 8, 9] },
  { layerId: 'vlf-em', service: 'vlf_em', layerIds: [1, 4, 6] },
];

const HILLSHADE_RULE = encodeURIComponent('{"rasterFunction":"Hillshade"}');

const RASTER_SOURCES: Record<ProvinceCode, RasterSource[]> = {
  NS: [
    ...NOVA_SCOTIA_GEOPHYSICS.map(({ layerId, service, layerIds }) => ({
      id: `ns-${layerId}`,
      layerId,
      urlTemplate: getExportTemplate(
        `${NOVA_SCOTIA_GEOSCIENCE_URL}/geoscience/${service}/MapServer`,
        layerIds,
      ),
      needsPermission: false,
      isConfirmed: false,
    })),
    {
      id: 'ns-lidar-hillshade',
      layerId: 'lidar-hillshade',
      urlTemplate: getExportTemplate(
        'https://nsgiwa.novascotia.ca/arcgis/rest/services/ELEV/ELEV_LIDAR_Projects_Hillshade_UT83/MapServer',
        listLayerIdRange(0, 5),
      ),
      needsPermission: false,
      isConfirmed: true,
    },
    {
      id: 'ns-property-parcels',
      layerId: 'property-parcels',
      urlTemplate: getExportTemplate(
        'https://nsgiwa2.novascotia.ca/arcgis/rest/services/PLAN/PLAN_NSPRD_WM84/MapServer',
        [0],
      ),
      needsPermission: true,
      isConfirmed: true,
    },
  ],
  ON: [
    {
      id: 'on-lidar-hillshade',
      layerId: 'lidar-hillshade',
      urlTemplate: `https://ws.geoservices.lrc.gov.on.ca/arcgis5/rest/services/Elevation/Ontario_DTM_LidarDerived/ImageServer/exportImage?${ARCGIS_IMAGE_QUERY}&format=png&renderingRule=${HILLSHADE_RULE}`,
      needsPermission: false,
      isConfirmed: true,
    },
  ],
  BC: [
    {
      id: 'bc-lidar-hillshade',
      layerId: 'lidar-hillshade',
      // The documented address, /ows/elevation, redirects here.
      urlTemplate:
        'https://datacube.services.geo.ca/wrapper/ogc/elevation-hrdem-mosaic?service=WMS&version=1.3.0&request=GetMap&layers=dtm-hillshade&styles=&format=image/png&transparent=true&crs=EPSG:3857&width=256&height=256&bbox={bbox-epsg-3857}',
      needsPermission: false,
      isConfirmed: false,
    },
  ],
};

/** Every template requests a PNG of 256 by 256 pixels. */
export function listRasterSources(province: ProvinceCode): readonly RasterSource[] {
  return RASTER_SOURCES[province];
}
