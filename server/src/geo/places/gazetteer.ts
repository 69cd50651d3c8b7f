import { type LatLng, metresBetween, type Place } from '@frostlane/core';
import { leastBy } from '../lists';
import { NearbyIndex } from '../spatial';
import type { Door } from './doors';
import { addressOf } from './house-numbers';
import type { District, Listings, Venue } from './listings';

/** How near a point must be to something to take its name. */
const METRES = { onDoor: 3, venue: 12, door: 40, nearDoor: 100, district: 4000 };
const DISTRICTS_COMPARED = 8;

const itself = (point: LatLng): LatLng[] => [point];

/** Says what is at a point. */
export class Gazetteer {
  private readonly doors: NearbyIndex<Door>;
  private readonly venues: NearbyIndex<Venue>;
  private readonly districts: NearbyIndex<District>;

  constructor(
    { doors, venues, districts }: Listings,
    readonly areaName: string,
  ) {
    this.doors = new NearbyIndex<Door>(doors, itself);
    this.venues = new NearbyIndex<Venue>(venues, itself);
    this.districts = new NearbyIndex<District>(
      districts.filter(({ name }) => name !== areaName),
      itself,
    );
  }

  /** The likeliest first. The map marks their centres, not their borders. */
  districtsAround(at: LatLng): string[] {
    return this.districts
      .near(at, METRES.district, DISTRICTS_COMPARED)
      .map((district) => ({ name: district.name, distance: metresBetween(at, district) / district.spread }))
      .sort((a, b) => a.distance - b.distance)
      .map(({ name }) => name);
  }

  /** The street in the address of the business or door at exactly this point. */
  streetAt(at: LatLng): string | undefined {
    return (
      this.venues.near(at, METRES.onDoor, 1)[0]?.street ?? this.doors.near(at, METRES.onDoor, 1)[0]?.street
    );
  }

  /** A business with no address of its own is given the street, but not the number, of the nearest door. */
  addressOfVenue(venue: Venue): string | undefined {
    if (venue.street) return addressOf(venue.street, venue.numbers);
    return this.doors.near(venue, METRES.nearDoor, 1)[0]?.street;
  }

  place(at: LatLng, label: string, { address = '', approximate = false } = {}): Place {
    const [district] = this.districtsAround(at);
    const around = district && (address || district !== label) ? district : this.areaName;
    return {
      label,
      detail: address ? `${address}, ${around}` : around,
      lat: at.lat,
      lng: at.lng,
      approximate,
    };
  }

  /** Names a pin, which stays where it was dropped. */
  reverse(at: LatLng, streetNear: () => string | undefined): Place {
    const [venue] = this.venues.near(at, METRES.venue, 1);
    const [door] = this.doors.near(at, METRES.nearDoor, 1);
    const toDoor = door ? metresBetween(at, door) : Infinity;
    if (venue && metresBetween(at, venue) <= toDoor + METRES.onDoor) {
      return this.place(at, venue.name, { address: this.addressOfVenue(venue) });
    }
    if (door)
      return this.place(at, addressOf(door.street, door.numbers), { approximate: toDoor > METRES.door });
    return this.place(at, streetNear() ?? `${at.lat.toFixed(5)}, ${at.lng.toFixed(5)}`, {
      approximate: true,
    });
  }
}

export const mainTown = ({ townMentions }: Listings): string | undefined =>
  leastBy(townMentions, ([, times]) => -times)?.[0];
