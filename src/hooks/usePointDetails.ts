import type { RequestFunction } from '../services/api/sendRequest';
import type { AirDetail, FloodDetail, Layer, TrafficDetail } from '../services/api/types';
import { queryKeys } from '../services/cache/queryKeys';
import { createPublicQuery, useResource, type Resource } from './useResource';
import { useApiClient } from './useServices';

function usePointDetail<Detail>(layer: Layer, pointId: string, request: RequestFunction<Detail>): Resource<Detail> {
  return useResource(createPublicQuery(useApiClient(), queryKeys.pointDetail(layer, pointId), request));
}

export function useTrafficDetail(id: string): Resource<TrafficDetail> {
  return usePointDetail('traffic', id, (client, init) =>
    client.GET('/traffic/{id}', { ...init, params: { path: { id } } }),
  );
}

export function useFloodDetail(id: string): Resource<FloodDetail> {
  return usePointDetail('flood', id, (client, init) =>
    client.GET('/flood/{id}', { ...init, params: { path: { id } } }),
  );
}

export function useAirDetail(id: string): Resource<AirDetail> {
  return usePointDetail('air', id, (client, init) => client.GET('/air/{id}', { ...init, params: { path: { id } } }));
}
