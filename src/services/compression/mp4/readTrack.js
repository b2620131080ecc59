import {decodeLatin1, toDataView} from '../byteArrays';
import {createFormatError} from '../jobErrors';
import {findBox, getBox, listBoxes, readTimeHeader, readUint64} from './boxes';

const VISUAL_SAMPLE_ENTRY_LENGTH = 78;
const HEVC_BIT_DEPTH_OFFSET = 17;
// ITU-T H.273 transfer characteristics.
const HDR_TRANSFERS = {16: 'pq', 18: 'hlg'};
const DOLBY_VISION_BOX_TYPES = ['dvcC', 'dvvC'];
// Stereoscopic and spherical video.
const PROJECTION_BOX_TYPES = ['lhvC', 'vexu', 'st3d', 'sv3d'];
const MAX_SUMMED_SAMPLE_COUNT = 4096;

function readTrackHeader(body) {
  const view = toDataView(body);
  const isVersion1 = body[0] === 1;
  const matrixOffset = isVersion1 ? 52 : 40;
  return {
    duration: isVersion1 ? readUint64(view, 28) : view.getUint32(20),
    // The first matrix element is the cosine of the rotation.
    isQuarterTurned: view.getInt32(matrixOffset) === 0,
  };
}

/** Reads an stsz box. The total of a long table is extrapolated from evenly spaced samples. */
function readSampleSizes(body) {
  const view = toDataView(body);
  const constantSize = view.getUint32(4);
  const sampleCount = view.getUint32(8);
  if (constantSize > 0 || sampleCount === 0) {
    return {sampleCount, bytes: constantSize * sampleCount};
  }
  const stride = Math.ceil(sampleCount / MAX_SUMMED_SAMPLE_COUNT);
  let bytes = 0;
  for (let index = 0; index < sampleCount; index += stride) {
    bytes +=
      view.getUint32(12 + index * 4) * Math.min(stride, sampleCount - index);
  }
  return {sampleCount, bytes};
}

function readVideoFormat(sampleTable, isQuarterTurned) {
  const [entry] = listBoxes(getBox(sampleTable, 'stsd').subarray(8));
  if (!entry) {
    throw createFormatError('MP4 video track has no sample entry');
  }
  const view = toDataView(entry.body);
  const [storedWidth, storedHeight] = [view.getUint16(24), view.getUint16(26)];
  const extensions = entry.body.subarray(VISUAL_SAMPLE_ENTRY_LENGTH);
  const colour = listBoxes(extensions).find(
    ({type, body}) => type === 'colr' && /^ncl[xc]/.test(decodeLatin1(body)),
  );
  const hevcConfiguration = findBox(extensions, 'hvcC');
  const hdrTransfer =
    (colour && HDR_TRANSFERS[toDataView(colour.body).getUint16(6)]) ?? null;
  const bitDepth = hevcConfiguration
    ? 8 + (hevcConfiguration[HEVC_BIT_DEPTH_OFFSET] & 7)
    : 8;
  return {
    codec: entry.type,
    width: isQuarterTurned ? storedHeight : storedWidth,
    height: isQuarterTurned ? storedWidth : storedHeight,
    bitDepth,
    hdrTransfer,
    isHdr:
      hdrTransfer !== null ||
      bitDepth > 8 ||
      DOLBY_VISION_BOX_TYPES.some(type => findBox(extensions, type)),
    hasProjection: PROJECTION_BOX_TYPES.some(type => findBox(extensions, type)),
  };
}

/** Describes a trak box. `handler` is "vide" for video and "soun" for audio; dimensions are upright. */
export function readTrack(trak, movieTimescale) {
  const handler = decodeLatin1(getBox(trak, 'mdia/hdlr').subarray(8, 12));
  if (handler !== 'vide' && handler !== 'soun') {
    return {handler};
  }
  const {duration, isQuarterTurned} = readTrackHeader(getBox(trak, 'tkhd'));
  const sampleTable = getBox(trak, 'mdia/minf/stbl');
  const {sampleCount, bytes} = readSampleSizes(getBox(sampleTable, 'stsz'));
  const track = {
    handler,
    durationMs: (duration / movieTimescale) * 1000,
    bytes,
  };
  if (handler === 'soun') {
    return track;
  }
  const media = readTimeHeader(getBox(trak, 'mdia/mdhd'));
  const frameRate = (sampleCount * media.timescale) / media.duration;
  return {
    ...track,
    frameRate,
    ...readVideoFormat(sampleTable, isQuarterTurned),
  };
}
