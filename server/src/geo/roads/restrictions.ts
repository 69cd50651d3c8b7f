import { addTo, groupBy } from '../lists';
import { memberIds, type OsmRelation, type Tags } from '../osm/elements';
import { TRUCK_MODES } from './access';
import { type Edge, turnsBack } from './graph';

/**
 * Removes the moves that signs forbid. Where a ban runs through other ways, those are copied for the traffic
 * that it concerns, so the result may hold more edges than it was given.
 */
export function applyRestrictions(edges: Edge[], relations: OsmRelation[]): Edge[] {
  const byWay = groupBy(edges, wayOf);

  function restrict(from: Edge, [next, ...rest]: Edge[], only: boolean): void {
    if (only) from.moves = from.moves.filter(({ onto }) => onto === next);
    if (next && rest.length > 0) {
      const copy = { ...next };
      addTo(byWay, wayOf(copy), copy);
      from.moves = from.moves.map((move) => (move.onto === next ? { ...move, onto: copy } : move));
      restrict(copy, rest, only);
    } else if (!only) {
      from.moves = from.moves.filter(({ onto }) => onto !== next);
    }
  }

  for (const relation of relations) {
    const sign = signForTrucks(relation.tags ?? {});
    if (!sign) continue;
    for (const from of memberIds(relation, 'way', 'from').flatMap((id) => byWay.get(id) ?? [])) {
      for (const to of memberIds(relation, 'way', 'to')) {
        const path = signedPath(from, relation, to, sign);
        if (path) restrict(from, path, sign.startsWith('only_'));
      }
    }
  }
  return [...byWay.values()].flat();
}

const wayOf = (edge: Edge): number => edge.segment.road.wayId;

function signForTrucks(tags: Tags): string | undefined {
  if (tags.except?.split(/\s*;\s*/).includes('hgv')) return undefined;
  const sign = TRUCK_MODES.map((mode) => tags[`restriction:${mode}`]).find(Boolean) ?? tags.restriction;
  return sign && /^(no|only)_/.test(sign) && !sign.endsWith('_on_red') ? sign : undefined;
}

/** The edges after `from` that the sign speaks of. */
function signedPath(from: Edge, relation: OsmRelation, to: number, sign: string): Edge[] | undefined {
  const viaWays = memberIds(relation, 'way', 'via');
  if (viaWays.length > 0) return pathThrough([from], viaWays, to)?.slice(1);
  if (!memberIds(relation, 'node', 'via').includes(from.to.nodeId)) return undefined;
  const meansBack = to === wayOf(from) && sign.endsWith('u_turn');
  const move = from.moves.find(({ onto }) => wayOf(onto) === to && turnsBack(from, onto) === meansBack);
  return move && [move.onto];
}

function pathThrough(path: Edge[], viaWays: number[], to: number): Edge[] | undefined {
  for (const { onto } of path.at(-1)?.moves ?? []) {
    if (path.some(({ segment }) => segment === onto.segment)) continue;
    if (wayOf(onto) === to && viaWays.every((way) => path.map(wayOf).includes(way))) return [...path, onto];
    const found = viaWays.includes(wayOf(onto)) && pathThrough([...path, onto], viaWays, to);
    if (found) return found;
  }
  return undefined;
}
