import { kml } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';

/** Opens a KMZ with third-party readers. Throws if the archive or its XML is malformed. */
export function readKmz(bytes: Uint8Array) {
  const entries = unzipSync(bytes);
  const text = strFromU8(entries['doc.kml']!);
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
  const readFirstText = (tagName: string) => document.getElementsByTagName(tagName)[0]?.textContent;
  const { features } = kml(document);
  return {
    entryNames: Object.keys(entries),
    name: readFirstText('name'),
    description: readFirstText('description'),
    features,
    geometryTypes: features.map(({ geometry }) => geometry?.type),
  };
}
