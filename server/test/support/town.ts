import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';
import { METRES_A_DEGREE, metresBetween, toLatLng } from '@frostlane/core';
import { PbfWriter } from 'pbf';
import { onTestFinished } from 'vitest';
import { loadRegion } from '../../src';

/** Past 2³², as real ids are. */
const FIRST_ID = 2 ** 33;
const MEMBER_TYPES = ['node', 'way'];

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function block(type, bytes) {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(bytes)));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (ids) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

/** The field numbers are those of OpenStreetMap's osmformat.proto. */
function elementBlock({ id, tags = {}, at, refs, members }) {
  const strings = [''];
  const indexes = (texts) => texts.map((text) => strings.push(text) - 1);
  const element = message((pbf) => {
    if (at) pbf.writeSVarintField(1, id);
    else pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, indexes(Object.keys(tags)));
    pbf.writePackedVarint(3, indexes(Object.values(tags)));
    if (at) {
      pbf.writeSVarintField(8, Math.round(at.lat * 1e7));
      pbf.writeSVarintField(9, Math.round(at.lng * 1e7));
    } else if (refs) {
      pbf.writePackedSVarint(8, deltas(refs));
    } else {
      pbf.writePackedVarint(8, indexes(members.map(({ role }) => role)));
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    }
  });
  const primitives = message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((text) => table.writeStringField(1, text))),
    );
    pbf.writeBytesField(
      2,
      message((group) => group.writeBytesField(at ? 1 : refs ? 3 : 4, element)),
    );
  });
  return block('OSMData', primitives);
}

/**
 * Turns a drawing into an .osm.pbf. Each letter or digit is a node, with columns 25 m and rows 50 m apart at
 * scale 1. A way goes by the letters of its nodes, and is a residential street unless its tags say otherwise.
 */
export function drawTown(drawing, { ways, nodes = {}, relations = [], scale = 1 }) {
  const degrees = (metres) => (metres * scale) / METRES_A_DEGREE;
  const points = Object.fromEntries(
    drawing
      .split('\n')
      .flatMap((line, row) =>
        [...line.matchAll(/\w/g)].map(({ 0: letter, index }) => [
          letter,
          { lat: degrees(-50 * row), lng: degrees(25 * index) },
        ]),
      ),
  );
  const nodeId = (letter) => FIRST_ID + letter.charCodeAt(0);
  const wayId = (letters) => FIRST_ID + Object.keys(ways).indexOf(letters);
  const member = (role, name) =>
    name.length > 1 ? { role, type: 'way', ref: wayId(name) } : { role, type: 'node', ref: nodeId(name) };

  // Out of the usual order, since a reader may not count on that.
  const elements = [
    ...Object.entries(ways).map(([letters, tags]) => ({
      id: wayId(letters),
      refs: [...letters].map(nodeId),
      tags: tags === null ? {} : { highway: 'residential', ...tags },
    })),
    ...relations.map(({ tags, ...roles }, index) => ({
      id: FIRST_ID + index,
      tags,
      members: Object.entries(roles).flatMap(([role, names]) =>
        [names].flat().map((name) => member(role, name)),
      ),
    })),
    ...Object.entries(points).map(([letter, at]) => ({ id: nodeId(letter), at, tags: nodes[letter] })),
  ];
  const header = block(
    'OSMHeader',
    message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6')),
  );
  return { points, bytes: Buffer.concat([header, ...elements.map(elementBlock)]) };
}

export async function saveMap(bytes) {
  const folder = await mkdtemp(join(tmpdir(), 'frostlane-town-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'Testville.osm.pbf');
  await writeFile(file, bytes);
  return file;
}

export async function loadTown(drawing, plan) {
  const { points, bytes } = drawTown(drawing, plan);
  const geo = await loadRegion(await saveMap(bytes));
  const letterAt = (point) =>
    Object.keys(points).find((letter) => metresBetween(points[letter], toLatLng(point)) < 1) ?? '';
  const route = (from, to, heading) => geo.route({ ...points[from], heading }, points[to]);
  return {
    geo,
    points,
    route,
    /** The letters that a route passes. */
    path: (...ends) =>
      route(...ends)
        .line.map(letterAt)
        .join(''),
    turns(...ends) {
      const { line, turns } = route(...ends);
      return turns.map(({ kind, exit, street, point }) =>
        [letterAt(line[point]), kind, exit, street].filter(Boolean).join(' '),
      );
    },
  };
}
