/** Joins ways end to end into closed rings of node ids, and drops what does not close. */
export function joinRings(ways: number[][]): number[][] {
  const loose = ways.filter((way) => way.length > 1);
  const rings: number[][] = [];
  for (let ring = loose.pop(); ring; ring = loose.pop()) {
    const end = ring.at(-1);
    if (ring[0] === end) {
      rings.push(ring);
      continue;
    }
    const index = loose.findIndex((way) => way[0] === end || way.at(-1) === end);
    const [next] = index < 0 ? [] : loose.splice(index, 1);
    if (next) loose.push(ring.concat((next[0] === end ? next : next.toReversed()).slice(1)));
  }
  return rings;
}
