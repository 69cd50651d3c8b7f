import type { LatLng } from '@frostlane/core';
import { groupBy, leastBy } from '../lists';
import { NearbyIndex } from '../spatial';
import { angleBetween, type Edge, type Segment } from './graph';
import { type Foot, footOn } from './polyline';

/** A place further than this from a road gets no route, and so no price. */
export const MAX_SNAP_METRES = 300;
/** Most places have all their streets within this distance, which spares the wider look. */
const FRONTAGE_METRES = 80;
/** Another street that is at most this much further than the nearest makes the place a corner. */
const CORNER_METRES = 15;
/** How far off a GPS fix may be: a vehicle is put on a road this much further if that one runs its way. */
const GPS_METRES = 30;
/** Points this close are the same point. */
export const SAME_METRES = 0.5;

/** Where a route may start or end. */
export interface Kerb {
  edge: Edge;
  /** How much of the edge lies before it, from 0 to 1. */
  share: number;
  /** Metres between it and the place. */
  away: number;
}

interface Nearest extends Foot {
  segment: Segment;
}

export class Kerbs {
  private readonly segments: NearbyIndex<Segment>;

  constructor(edges: Edge[]) {
    this.segments = new NearbyIndex(
      [...new Set(edges.map(({ segment }) => segment))],
      ({ points }) => points,
    );
  }

  /**
   * A place is served from the street of its address or any other that it stands on, so that a one-way side
   * street adds no detour. Each street counts once, which rules out the far side of a dual carriageway.
   */
  forPlace(at: LatLng, ownStreet?: string): Kerb[] {
    const nearby = this.around(at, ({ road }) => road.mayStop);
    const corner = (nearby[0]?.away ?? 0) + CORNER_METRES;
    return [...groupBy(nearby, ({ segment }) => segment.road.name)].flatMap(([name, parts]) => {
      const reach = name === ownStreet ? Math.max(corner, FRONTAGE_METRES) : corner;
      const limit = Math.min(reach, (parts[0]?.away ?? 0) + SAME_METRES);
      return parts.filter(({ away }) => away <= limit).flatMap(kerbsAt);
    });
  }

  /** A vehicle is on one road, which may be a motorway or a bridge, and goes on the way that it faces. */
  forVehicle(at: LatLng, heading: number | null): Kerb[] {
    const nearby = this.around(at, () => true);
    if (heading === null) return nearby.slice(0, 1).flatMap(kerbsAt);
    const options = nearby.flatMap((nearest) =>
      kerbsAt(nearest).map((kerb) => {
        const askew = Math.abs(angleBetween(heading, nearest.bearing + (kerb.edge.forward ? 0 : 180)));
        return { kerb, misfit: kerb.away + (askew / 180) * GPS_METRES };
      }),
    );
    const best = leastBy(options, ({ misfit }) => misfit);
    return best ? [best.kerb] : [];
  }

  streetNear(at: LatLng): string | undefined {
    return this.around(at, ({ road }) => road.name !== null)[0]?.segment.road.name ?? undefined;
  }

  /** Nearest first. */
  private around(at: LatLng, suits: (segment: Segment) => boolean): Nearest[] {
    const within = (metres: number): Nearest[] =>
      this.segments
        .near(at, metres)
        .filter(suits)
        .map((segment) => ({ segment, ...footOn(segment.points, at) }))
        .filter(({ away }) => away <= metres)
        .sort((a, b) => a.away - b.away);
    const close = within(FRONTAGE_METRES);
    return close[0] && close[0].away + GPS_METRES <= FRONTAGE_METRES ? close : within(MAX_SNAP_METRES);
  }
}

function kerbsAt({ segment, along, away }: Nearest): Kerb[] {
  const share = along / segment.metres || 0;
  return segment.edges.map((edge) => ({ edge, share: edge.forward ? share : 1 - share, away }));
}
