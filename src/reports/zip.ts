// A writer for a ZIP archive of one stored entry, following PKWARE's APPNOTE.TXT, section 4.3.

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP_VERSION = 20;
const METHOD_STORED = 0;

const CRC_TABLE = Uint32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function computeCrc32(bytes: Uint8Array): number {
  return ~bytes.reduce((crc, byte) => (CRC_TABLE[(crc ^ byte) & 0xff] ?? 0) ^ (crc >>> 8), -1);
}

const encodeUint16 = (value: number) => [value & 0xff, (value >>> 8) & 0xff];
const encodeUint32 = (value: number) => [...encodeUint16(value), ...encodeUint16(value >>> 16)];

/** MS-DOS time and date, which are local time by convention. */
function encodeDosTimestamp(date: Date): number[] {
  const yearsSince1980 = Math.max(date.getFullYear() - 1980, 0);
  return [
    ...encodeUint16((date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)),
    ...encodeUint16((yearsSince1980 << 9) | ((date.getMonth() + 1) << 5) | date.getDate()),
  ];
}

/** Returns an archive that holds `text`, encoded as UTF-8, under the ASCII name `entryName`. */
export function createZip(entryName: string, text: string): Uint8Array<ArrayBuffer> {
  const name = new TextEncoder().encode(entryName);
  const content = new TextEncoder().encode(text);

  const entryFields = [
    ...encodeUint16(ZIP_VERSION), // version needed to extract
    ...encodeUint16(0), // flags
    ...encodeUint16(METHOD_STORED),
    ...encodeDosTimestamp(new Date()),
    ...encodeUint32(computeCrc32(content)),
    ...encodeUint32(content.length), // compressed size
    ...encodeUint32(content.length), // uncompressed size
    ...encodeUint16(name.length),
    ...encodeUint16(0), // extra field length
  ];
  const localHeader = [...encodeUint32(LOCAL_HEADER_SIGNATURE), ...entryFields, ...name];
  const centralHeader = [
    ...encodeUint32(CENTRAL_HEADER_SIGNATURE),
    ...encodeUint16(ZIP_VERSION), // version made by
    ...entryFields,
    ...encodeUint16(0), // comment length
    ...encodeUint16(0), // disk number
    ...encodeUint16(0), // internal attributes
    ...encodeUint32(0), // external attributes
    ...encodeUint32(0), // offset of the local header
    ...name,
  ];
  const centralOffset = localHeader.length + content.length;
  const endRecord = [
    ...encodeUint32(END_RECORD_SIGNATURE),
    ...encodeUint32(0), // disk numbers
    ...encodeUint16(1), // entries on this disk
    ...encodeUint16(1), // entries in total
    ...encodeUint32(centralHeader.length),
    ...encodeUint32(centralOffset),
    ...encodeUint16(0), // comment length
  ];

  const archive = new Uint8Array(centralOffset + centralHeader.length + endRecord.length);
  archive.set(localHeader);
  archive.set(content, localHeader.length);
  archive.set([...centralHeader, ...endRecord], centralOffset);
  return archive;
}
