import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { getLocalizedName } from '../lib/format';
import type { ApiClient, Payload } from '../services/api/apiClient';
import type { ProvinceOverview } from '../services/api/types';
import { queryKeys } from '../services/cache/queryKeys';
import { useLanguage } from './useLanguage';
import { createPublicQuery, useResource, type PayloadQuery, type Resource } from './useResource';
import { useApiClient } from './useServices';

type ProvinceLocation = Pick<ProvinceOverview, 'code' | 'name' | 'nameEn' | 'lat' | 'lng'>;
export type ProvinceDirectory = ReadonlyMap<string, ProvinceLocation>;

export const ProvinceDirectoryContext = createContext<ProvinceDirectory>(new Map());

function createOverviewQuery(apiClient: ApiClient): PayloadQuery<ProvinceOverview[]> {
  return {
    ...createPublicQuery(apiClient, queryKeys.overview, (client, init) => client.GET('/overview', init)),
    gcTime: Infinity,
  };
}

function selectLocations({ value }: Payload<ProvinceOverview[]>): ProvinceLocation[] {
  return value.map(({ code, name, nameEn, lat, lng }) => ({ code, name, nameEn, lat, lng }));
}

export function useOverview(): Resource<ProvinceOverview[]> {
  return useResource(createOverviewQuery(useApiClient()));
}

/** The value for ProvinceDirectoryContext. It requests the overview only while none is cached. */
export function useProvinceDirectoryQuery(): ProvinceDirectory {
  const { data: locations } = useQuery({
    ...createOverviewQuery(useApiClient()),
    enabled: (query) => query.state.data === undefined,
    select: selectLocations,
  });
  return useMemo(() => new Map(locations?.map((location) => [location.code, location])), [locations]);
}

/** Provinces by code. Empty until the first overview arrives. */
export function useProvinces(): ProvinceDirectory {
  return useContext(ProvinceDirectoryContext);
}

/** Returns a function that names a province in the current language, or gives null for an unknown code. */
export function useProvinceNameLookup(): (provinceCode: string | undefined) => string | null {
  const language = useLanguage();
  const provinces = useProvinces();
  return (provinceCode) => {
    const province = provinces.get(provinceCode ?? '');
    return province ? getLocalizedName(province, language) : null;
  };
}

export function useProvinceName(provinceCode: string | undefined): string | null {
  return useProvinceNameLookup()(provinceCode);
}
