import { device } from './device';
import records from './records-1.0.json';

/** Every kind of record, as release 1.0 writes it. Phones hold these, so never edit the file. */
export const FIRST_RELEASE = new Map(
  Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
);

export const dataOf = (name) => records[`vrelo/${name}`].data;

export function installFirstRelease() {
  device.records = new Map(FIRST_RELEASE);
}
