// Extracts the mainland China polygon from country-coder, whose full data set is 687 KB.
import { writeFileSync } from 'node:fs';

import { feature } from '@rapideditor/country-coder';

const OUTPUT_PATH = 'lib/domain/mainland-boundary.json';
const BEIJING_LNG_LAT: [number, number] = [116.3913, 39.9075];

const geometry = feature(BEIJING_LNG_LAT, { level: 'territory' })?.geometry;
if (geometry?.type !== 'MultiPolygon' || geometry.coordinates.length !== 1) {
  throw new Error(`Expected a MultiPolygon with one polygon, received ${geometry?.type}.`);
}
const [outerRing, ...holes] = geometry.coordinates.flat();
const source = '@rapideditor/country-coder, ISC License, copyright country-coder contributors';
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ source, outerRing, holes })}\n`);
