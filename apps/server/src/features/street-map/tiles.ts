import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { type Header, PMTiles, TileType } from 'pmtiles';

export interface Tiles {
  header: Header;
  /** A vector tile as it is, or nothing where the file has none. */
  read(z: number, x: number, y: number): Promise<Buffer | undefined>;
  close(): Promise<void>;
}

/** Opens the one .pmtiles file in a folder. Only its directories are kept in memory. */
export async function openTiles(folder: string): Promise<Tiles> {
  const [name, ...others] = (await readdir(folder)).filter((file) => file.endsWith('.pmtiles'));
  if (!name || others.length > 0) throw new Error(`MAP_DIR: ${folder} must hold exactly one .pmtiles file`);
  const file = await open(join(folder, name));
  const archive = new PMTiles({
    getKey: () => name,
    async getBytes(position, length) {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
      return { data: buffer.buffer.slice(0, bytesRead) };
    },
  });
  const header = await archive.getHeader().catch(() => undefined);
  if (header?.tileType !== TileType.Mvt) {
    await file.close();
    throw new Error(`MAP_DIR: ${name} is not a PMTiles file of vector tiles`);
  }
  return {
    header,
    async read(z, x, y) {
      const tile = await archive.getZxy(z, x, y);
      return tile && Buffer.from(tile.data);
    },
    close: () => file.close(),
  };
}
