import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import bmp from 'bmp-js';
import sharp from 'sharp';

const FULL_REGION = {x: 0, y: 0, width: 1, height: 1};

// libvips caches by file name, so it would serve the old pixels of a replaced file.
sharp.cache(false);

let lastHeic = {path: null, pixels: null};

async function openHeic(path) {
  // Loaded on demand: it needs WebAssembly, which `node --jitless` lacks.
  const decodeHeic = require('heic-decode');
  if (lastHeic.path !== path) {
    lastHeic = {
      path,
      pixels: readFile(path).then(buffer => decodeHeic({buffer})),
    };
  }
  const {width, height, data} = await lastHeic.pixels;
  return sharp(Buffer.from(data.buffer), {raw: {width, height, channels: 4}});
}

async function openBitmap(path) {
  const {width, height, data} = bmp.decode(await readFile(path));
  // bmp-js writes ABGR with an unreliable alpha channel.
  data.swap32();
  for (let offset = 3; offset < data.length; offset += 4) {
    data[offset] = 255;
  }
  return sharp(data, {raw: {width, height, channels: 4}});
}

async function openVideoFrame(path) {
  const {stdout} = await promisify(execFile)(
    'ffmpeg',
    [
      '-v',
      'error',
      '-nostdin',
      '-threads',
      '1',
      '-i',
      path,
      '-frames:v',
      '1',
      '-q:v',
      '2',
      '-f',
      'mjpeg',
      'pipe:1',
    ],
    {encoding: 'buffer', maxBuffer: 64e6},
  );
  return sharp(stdout);
}

function openImage({path, mimeType}) {
  if (mimeType.startsWith('video/')) {
    return openVideoFrame(path);
  }
  const open = {'image/heic': openHeic, 'image/bmp': openBitmap}[mimeType];
  return open
    ? open(path)
    : sharp(path, {failOn: 'error', autoOrient: true, limitInputPixels: false});
}

function computeOutputSize(sourceSize, {width, height, fit}) {
  if (fit === 'fill') {
    return {width, height};
  }
  const scale = Math.min(
    1,
    width / sourceSize.width,
    height / sourceSize.height,
  );
  return {
    width: Math.max(1, Math.round(sourceSize.width * scale)),
    height: Math.max(1, Math.round(sourceSize.height * scale)),
  };
}

/** Returns a sharp pipeline with the upright, opaque sRGB pixels of `file`. `options` are those of `gallery.readPixels`. */
export async function renderImage(file, {region = FULL_REGION, ...options}) {
  const image = await openImage(file);
  const {autoOrient: uprightSize} = await image.metadata();
  const {width, height} = computeOutputSize(
    {
      width: uprightSize.width * region.width,
      height: uprightSize.height * region.height,
    },
    options,
  );
  // Scaling before cropping lets the JPEG decoder shrink on load.
  const scaledWidth = Math.max(width, Math.round(width / region.width));
  const scaledHeight = Math.max(height, Math.round(height / region.height));
  image.resize(scaledWidth, scaledHeight, {fit: 'fill'});
  if (region !== FULL_REGION) {
    image.extract({
      left: Math.min(Math.round(region.x * scaledWidth), scaledWidth - width),
      top: Math.min(Math.round(region.y * scaledHeight), scaledHeight - height),
      width,
      height,
    });
  }
  return image.flatten({background: 'white'}).toColourspace('srgb');
}

export async function renderThumbnail(file, maxSide) {
  const image = await renderImage(file, {
    width: maxSide,
    height: maxSide,
    fit: 'inside',
  });
  return image.jpeg({quality: 85}).toBuffer();
}
