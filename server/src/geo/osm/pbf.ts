import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import type { OsmElement } from './elements';

/** Goes through the elements of one type, wherever they are in the file. */
export type ReadElements = <Type extends OsmElement['type']>(
  type: Type,
) => Iterable<Extract<OsmElement, { type: Type }>>;

/** Keeps the file compressed, and unpacks one block at a time. */
export async function openPbf(bytes: Buffer): Promise<ReadElements> {
  // Written rather than piped: the parser throws on a bad byte, which a pipe would leave uncaught.
  const parts: unknown[] = await new OSMTransform({ writeRaw: true }).end(bytes).toArray();
  const blocks = parts.filter((part) => Buffer.isBuffer(part));
  const typesIn = new Map<Buffer, Set<string>>();

  return function* <Type extends OsmElement['type']>(type: Type) {
    const options = new OSMTransform({
      withTags: { node: false, way: false, relation: false, [type]: true },
    });
    for (const block of blocks) {
      if (typesIn.get(block)?.has(type) === false) continue;
      const types = new Set<string>();
      typesIn.set(block, types);
      for (const element of parse(inflateSync(block), options) as OsmElement[]) {
        types.add(element.type);
        if (element.type === type) yield element as Extract<OsmElement, { type: Type }>;
      }
    }
  };
}
