import type { LatLng } from '@frostlane/core';

/** An address point. It may stand for several numbers, as in "262,264 BIS". */
export interface Door extends LatLng {
  index: number;
  street: string;
  numbers: string;
}

/** A city has hundreds of thousands, which take a third of the memory as columns that they would as objects. */
export class Doors {
  readonly streets: string[] = [];
  private readonly numbers: string[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];

  get length(): number {
    return this.streets.length;
  }

  add({ lat, lng }: LatLng, street: string, numbers: string): void {
    this.streets.push(street);
    this.numbers.push(numbers);
    this.lats.push(lat);
    this.lngs.push(lng);
  }

  at(index: number): Door {
    return {
      index,
      lat: this.lats[index] ?? 0,
      lng: this.lngs[index] ?? 0,
      street: this.streets[index] ?? '',
      numbers: this.numbers[index] ?? '',
    };
  }
}
