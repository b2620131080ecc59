import {Platform} from 'react-native';

const SCREENSHOT_PATH_PATTERN = /(^|\/)screenshot/i;
// Google Camera: 00001IMG_00001_BURST20240131120000123.jpg. Others: IMG_20240131_120000_BURST001.jpg.
const BURST_NAME_PATTERN = /BURST(\d{14,})|(\d{8}_\d{6})_BURST\d/;
const MIN_SLOW_MOTION_FRAME_RATE = 100;

/** MediaStore has no screenshot or burst column, so both come from the path. */
function readAndroidFields(node, fileName) {
  const burstMatch = BURST_NAME_PATTERN.exec(fileName);
  const mimeType = node.type ?? '';
  const isVideo = mimeType.startsWith('video/');
  return {
    type: isVideo ? 'video' : 'photo',
    mimeType,
    isScreenshot:
      !isVideo &&
      SCREENSHOT_PATH_PATTERN.test(`${node.relativePath ?? ''}${fileName}`),
    isLivePhoto: false,
    isSlowMotion: node.captureFrameRate >= MIN_SLOW_MOTION_FRAME_RATE,
    isCloudOnly: false,
    isDeletable: true,
    burstId: burstMatch ? (burstMatch[1] ?? burstMatch[2]) : null,
  };
}

function readIosFields(node) {
  return {
    type: node.type === 'video' ? 'video' : 'photo',
    mimeType: node.mimeType ?? '',
    isScreenshot: node.subTypes.includes('PhotoScreenshot'),
    isLivePhoto: node.subTypes.includes('PhotoLive'),
    isSlowMotion: node.subTypes.includes('VideoHighFrameRate'),
    isCloudOnly: node.isCloudOnly,
    // Deleting the representative of a burst can delete its other frames too.
    isDeletable: node.canDelete && !node.representsBurst,
    burstId: node.burstId ?? null,
  };
}

/** Converts a camera-roll node, with the fields that its patch adds, to an asset. */
export function toAsset(node) {
  const {uri, filename, fileSize, width, height} = node.image;
  const fileName = filename ?? '';
  return {
    assetId: node.id,
    uri,
    fileName,
    // Android reports -1 for the dimensions of an undecodable file.
    width: Math.max(0, width),
    height: Math.max(0, height),
    bytes: fileSize ?? 0,
    takenAt: Math.round(node.timestamp * 1000),
    modifiedAt: Math.round(node.modificationTimestamp * 1000),
    durationMs: Math.round(node.durationMs),
    isFavorite: node.isFavorite,
    ...(Platform.OS === 'ios'
      ? readIosFields(node)
      : readAndroidFields(node, fileName)),
  };
}
