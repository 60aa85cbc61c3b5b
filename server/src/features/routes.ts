import { ApiError } from '@mining-claims/core/api/api-error';
import { provinceParamsSchema, textSchema } from '@mining-claims/core/api/params';
import { featureRecordSchema } from '@mining-claims/core/features/feature';
import { findLayer } from '@mining-claims/core/layers/catalog';
import { authorizeRequest } from '../accounts/access';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { findFeatureRecord } from './feature-repository';

const featureParamsSchema = provinceParamsSchema.extend({
  layerId: textSchema.min(1).max(60),
  featureId: textSchema.min(1).max(200),
});

export function registerFeatureRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get(
    '/provinces/:province/layers/:layerId/features/:featureId',
    {
      config: { access: 'public' },
      schema: {
        summary: 'One feature of a layer other than tenure. A Pro layer requires Pro',
        params: featureParamsSchema,
        response: { 200: featureRecordSchema },
      },
    },
    async (request) => {
      const { province, layerId, featureId } = request.params;
      const layer = findLayer(province, layerId);
      if (!layer)
        throw new ApiError(
          404,
          'layer_not_found',
          `No layer has layerId ${layerId} in ${province}`,
        );
      if (layer.isPro) await authorizeRequest(dependencies, request, 'pro');
      const record = await findFeatureRecord(dependencies.database, province, layerId, featureId);
      if (!record)
        throw new ApiError(
          404,
          'feature_not_found',
          `No feature has featureId ${featureId} in ${layerId}`,
        );
      return record;
    },
  );
}
