import type { Language } from '@free-goods/domain/accounts';
import { distanceMetres, type Point } from '@free-goods/domain/geo';
import { parseSearch } from '@free-goods/domain/text';
import { nameIn, nameKey, type Town } from './town-rows';
import { nameShards, placeShards } from './towns/shards';

interface Address {
  label: string;
  town: string;
  street?: string;
  houseNumber?: string;
}

export interface GeoService {
  /** Fails where no town is near. */
  reverse(lat: number, lng: number): Promise<Address>;
  /** Whole names come first, and `exact` marks them. */
  searchTown(text: string, near?: Point): Promise<(Town & { exact: boolean })[]>;
  townsAround(centre: Point): Promise<(Point & { name: string })[]>;
}

const MAX_RESULTS = 8;
const METRES_PER_DEGREE = 111_000;
/** The list is dense in some countries only, so the search for the nearest town widens in steps. */
const REACHES_M = [3000, 10_000, 30_000];
const NEARBY_M = 30_000;
const NEARBY_BONUS = 20;

export function bundledGeoService(language: Language): GeoService {
  async function placesWithin(centre: Point, metres: number): Promise<(Point & { name: string })[]> {
    const degrees = metres / METRES_PER_DEGREE;
    const shards = placeShards.filter(
      ({ from, to }) => from - degrees <= centre.lat && centre.lat <= to + degrees,
    );
    return (await Promise.all(shards.map((shard) => shard.load())))
      .flat()
      .map(([lat, lng, names]) => ({
        lat,
        lng,
        name: nameIn(names, language),
        away: distanceMetres(centre, { lat, lng }),
      }))
      .filter(({ away }) => away <= metres)
      .sort((a, b) => a.away - b.away);
  }

  return {
    async reverse(lat, lng) {
      for (const metres of REACHES_M) {
        const [nearest] = await placesWithin({ lat, lng }, metres);
        if (nearest) return { label: nearest.name, town: nearest.name };
      }
      throw new Error('No town is near this position.');
    },

    async searchTown(text, near) {
      const typed = nameKey(text);
      if (typed.length < 2) return [];
      const keys = [
        typed,
        parseSearch(text)
          .map((spellings) => spellings.at(-1))
          .join(' '),
      ];
      const shards = nameShards.filter(({ from, to }) =>
        keys.some((key) => key <= to && from.slice(0, key.length) <= key),
      );
      const found = (await Promise.all(shards.map((shard) => shard.load())))
        .flat()
        .filter(([key]) => keys.some((start) => key.startsWith(start)))
        .map(([key, weight, lat, lng, names, region, country]) => ({
          town: { name: nameIn(names, language), lat, lng, region, country, exact: keys.includes(key) },
          weight: weight + (near && distanceMetres(near, { lat, lng }) < NEARBY_M ? NEARBY_BONUS : 0),
        }))
        .sort((a, b) => Number(b.town.exact) - Number(a.town.exact) || b.weight - a.weight)
        .map(({ town }) => town);
      const towns: typeof found = [];
      for (const town of found) {
        if (towns.length < MAX_RESULTS && !towns.some(({ lat, lng }) => lat === town.lat && lng === town.lng))
          towns.push(town);
      }
      return towns;
    },

    async townsAround(centre) {
      const places = await placesWithin(centre, 10_000);
      return places.filter((place, index) => places.findIndex(({ name }) => name === place.name) === index);
    },
  };
}
