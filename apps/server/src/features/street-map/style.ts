import { layers, namedFlavor } from '@protomaps/basemaps';
import type { Header } from 'pmtiles';

const SOURCE = 'protomaps';
const CREDIT = '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>';

/** A MapLibre style for Protomaps' tiles, with every address under `root`. */
export function styleFor(root: string, header: Header, lang: string): object {
  const { minZoom, maxZoom, minLon, minLat, maxLon, maxLat } = header;
  return {
    version: 8,
    glyphs: `${root}/fonts/{fontstack}/{range}.pbf`,
    sprite: `${root}/sprites/light`,
    sources: {
      [SOURCE]: {
        type: 'vector',
        tiles: [`${root}/tiles/{z}/{x}/{y}`],
        minzoom: minZoom,
        maxzoom: maxZoom,
        bounds: [minLon, minLat, maxLon, maxLat],
        attribution: CREDIT,
      },
    },
    layers: layers(SOURCE, namedFlavor('light'), { lang }),
  };
}
