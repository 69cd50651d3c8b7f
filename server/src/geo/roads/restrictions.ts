import { addTo, groupBy } from '../lists';
import { memberIds, type OsmRelation, type Tags } from '../osm/elements';
import { TRUCK_MODES } from './access';
import { type Edge, type Moves, turnsBack } from './graph';

/**
 * Removes the moves that signs forbid. Where a ban runs through other ways, those are copied for the traffic
 * that it concerns.
 */
export function applyRestrictions(moves: Moves, relations: OsmRelation[]): void {
  const byWay = groupBy(moves.keys(), wayOf);
  const after = (edge: Edge): Edge[] => moves.get(edge) ?? [];

  function restrict(from: Edge, [next, ...rest]: Edge[], only: boolean): void {
    const others = only ? [] : after(from).filter((onto) => onto !== next);
    if (!next || rest.length === 0) {
      moves.set(from, only && next ? [next] : others);
      return;
    }
    const copy = { ...next };
    addTo(byWay, wayOf(copy), copy);
    moves.set(from, [...others, copy]).set(copy, after(next));
    restrict(copy, rest, only);
  }

  /** The edges after `from` that a sign speaks of. None if a truck cannot take the road that it names. */
  function signedPath(from: Edge, relation: OsmRelation, to: number, sign: string): Edge[] | undefined {
    const viaWays = memberIds(relation, 'way', 'via');
    if (viaWays.length > 0) return pathThrough(from, [], viaWays, to);
    if (!memberIds(relation, 'node', 'via').includes(from.to.nodeId)) return undefined;
    const meansBack = to === wayOf(from) && sign.endsWith('u_turn');
    const next = after(from).find((onto) => wayOf(onto) === to && turnsBack(from, onto) === meansBack);
    return next ? [next] : [];
  }

  function pathThrough(from: Edge, path: Edge[], viaWays: number[], to: number): Edge[] | undefined {
    for (const onto of after(path.at(-1) ?? from)) {
      if (path.some(({ segment }) => segment === onto.segment)) continue;
      if (wayOf(onto) === to && viaWays.every((way) => path.map(wayOf).includes(way))) return [...path, onto];
      const found = viaWays.includes(wayOf(onto)) && pathThrough(from, [...path, onto], viaWays, to);
      if (found) return found;
    }
    return undefined;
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
}

const wayOf = (edge: Edge): number => edge.segment.road.wayId;

function signForTrucks(tags: Tags): string | undefined {
  if (tags.except?.split(/\s*;\s*/).includes('hgv')) return undefined;
  const sign = TRUCK_MODES.map((mode) => tags[`restriction:${mode}`]).find(Boolean) ?? tags.restriction;
  return sign && /^(no|only)_/.test(sign) && !sign.endsWith('_on_red') ? sign : undefined;
}
