import {parseISO} from 'date-fns';
import {decodeLatin1, toDataView} from '../byteArrays';
import {findBox, getBox, listBoxes} from './boxes';

const CREATION_DATE_KEY = 'com.apple.quicktime.creationdate';
const LOCATION_KEY = 'com.apple.quicktime.location.ISO6709';
const CAPTURE_FRAME_RATE_KEY = 'com.android.capture.fps';
const ISO_6709_PATTERN = /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)/;
const UTC_OFFSET_PATTERN = /T.*([+-]\d\d):?(\d\d)$/;

/** Returns the `[key, value bytes]` pairs of a meta box with QuickTime keys. */
function readKeyedValues(meta) {
  // The ISO form of the box starts with version and flags; the QuickTime form does not.
  const children =
    toDataView(meta).getUint32(0) === 0 ? meta.subarray(4) : meta;
  const keys = findBox(children, 'keys');
  const items = findBox(children, 'ilst');
  if (!keys || !items) {
    return [];
  }
  const names = listBoxes(keys.subarray(8)).map(({body}) => decodeLatin1(body));
  // The type field of an item is the 1-based index of its key.
  const getKeyIndex = type => type.charCodeAt(2) * 256 + type.charCodeAt(3) - 1;
  return listBoxes(items).map(({type, body}) => [
    names[getKeyIndex(type)],
    getBox(body, 'data').subarray(8),
  ]);
}

function parseIso6709(bytes) {
  const match = bytes && ISO_6709_PATTERN.exec(decodeLatin1(bytes));
  return match ? {lat: Number(match[1]), lon: Number(match[2])} : null;
}

/** Reads a 3GPP loci box: language, zero-terminated name, role, then 16.16 fixed-point degrees. */
function parseLocationBox(body) {
  if (!body) {
    return null;
  }
  const view = toDataView(body);
  const offset = body.indexOf(0, 6) + 2;
  return {
    lat: view.getInt32(offset + 4) / 0x10000,
    lon: view.getInt32(offset) / 0x10000,
  };
}

function parseCaptureDate(bytes) {
  const text = bytes ? decodeLatin1(bytes) : '';
  const time = parseISO(text).getTime();
  return Number.isNaN(time)
    ? null
    : {
        time,
        utcOffset: UTC_OFFSET_PATTERN.exec(text)?.slice(1).join(':') ?? null,
      };
}

/** Reads `{captureDate, location, captureFrameRate}` from a moov box. An absent value is null. */
export function readCaptureMetadata(moov) {
  const metaBoxes = [findBox(moov, 'udta/meta'), findBox(moov, 'meta')].filter(
    Boolean,
  );
  const values = new Map(metaBoxes.flatMap(readKeyedValues));
  const frameRateBytes = values.get(CAPTURE_FRAME_RATE_KEY);
  return {
    captureDate: parseCaptureDate(values.get(CREATION_DATE_KEY)),
    location:
      parseIso6709(values.get(LOCATION_KEY)) ??
      parseIso6709(findBox(moov, 'udta/©xyz')?.subarray(4)) ??
      parseLocationBox(findBox(moov, 'udta/loci')),
    captureFrameRate:
      frameRateBytes?.length === 4
        ? toDataView(frameRateBytes).getFloat32(0)
        : null,
  };
}
