import type { Point } from '@free-goods/domain/geo';
import { keepPreviousData, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n';
import { bundledGeoService, type GeoService } from './geo-service';
import type { Town } from './town-rows';

/** The town list comes with the app, so its queries need no connection and never age. */
export const bundled = { networkMode: 'always', staleTime: Number.POSITIVE_INFINITY } as const;

export function useGeoService(): GeoService {
  const language = useLanguage();
  return useMemo(() => bundledGeoService(language), [language]);
}

export function useTownMatches(text: string, near?: Point): UseQueryResult<Town[]> {
  const geo = useGeoService();
  return useQuery({
    queryKey: ['towns', useLanguage(), text, near],
    queryFn: () => geo.searchTown(text, near),
    placeholderData: keepPreviousData,
    ...bundled,
  });
}
