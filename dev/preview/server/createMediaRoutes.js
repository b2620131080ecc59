import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {renderThumbnail} from '../../media/renderImage';

const FONTS_DIRECTORY = path.resolve(__dirname, '../../../src/assets/fonts');
const MAX_CACHED_THUMBNAIL_COUNT = 2000;
// Shown for a video when FFmpeg is not installed.
const VIDEO_POSTER =
  '<svg xmlns="http://www.w3.org/2000/svg" width="320" height="180"><rect width="320" height="180" fill="#33454f"/><path d="M146 70v40l34-20z" fill="#ffffffaa"/></svg>';

const thumbnailCache = new Map();

function getThumbnail(asset, maxSide) {
  const key = `${asset.path}:${maxSide}`;
  if (!thumbnailCache.has(key)) {
    if (thumbnailCache.size >= MAX_CACHED_THUMBNAIL_COUNT) {
      thumbnailCache.delete(thumbnailCache.keys().next().value);
    }
    thumbnailCache.set(key, renderThumbnail(asset, maxSide));
  }
  return thumbnailCache.get(key);
}

/** Answers range requests, without which a video element cannot seek. */
async function sendFile(request, response, filePath) {
  const {size} = await fs.promises.stat(filePath);
  const match = /^bytes=(\d+)-/.exec(request.headers.range);
  const start = Number(match?.[1] ?? 0);
  response.writeHead(match ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Content-Length': size - start,
    ...(match && {'Content-Range': `bytes ${start}-${size - 1}/${size}`}),
  });
  await pipeline(fs.createReadStream(filePath, {start}), response);
}

function resolveInside(directory, filePath) {
  const resolvedPath = path.resolve(directory, filePath);
  if (!resolvedPath.startsWith(directory + path.sep)) {
    throw new Error(`Path ${filePath} is outside ${directory}`);
  }
  return resolvedPath;
}

/** Handlers, by URL path, for the fonts and the URIs that the browser's platform returns. */
export function createMediaRoutes({catalog, state, stateDirectory}) {
  function describeAsset(query) {
    const assetId = query.get('assetId');
    // Android still reads a trashed item; iOS does not.
    const record =
      catalog.findRecord(assetId) ??
      (state.os === 'android' ? catalog.findTrashedRecord(assetId) : null);
    if (!record) {
      throw new Error(`No asset has assetId "${assetId}"`);
    }
    return catalog.describeRecord(record);
  }

  return {
    '/original': async (request, response, query) =>
      sendFile(request, response, (await describeAsset(query)).path),
    '/file': (request, response, query) =>
      sendFile(
        request,
        response,
        resolveInside(stateDirectory, query.get('path')),
      ),
    '/font': (request, response, query) =>
      sendFile(
        request,
        response,
        resolveInside(FONTS_DIRECTORY, query.get('name')),
      ),

    '/fonts.css': (request, response) => {
      const rules = fs
        .readdirSync(FONTS_DIRECTORY)
        .map(
          name =>
            `@font-face {font-family: "${path.parse(name).name}"; src: url("/font?name=${name}");}`,
        );
      response
        .writeHead(200, {'Content-Type': 'text/css'})
        .end(rules.join('\n'));
    },

    '/thumbnail': async (request, response, query) => {
      const asset = await describeAsset(query);
      try {
        const data = await getThumbnail(asset, Number(query.get('maxSide')));
        response
          .writeHead(200, {
            'Content-Type': 'image/jpeg',
            'Cache-Control': 'max-age=3600',
          })
          .end(data);
      } catch (error) {
        if (asset.type !== 'video') {
          throw error;
        }
        response
          .writeHead(200, {'Content-Type': 'image/svg+xml'})
          .end(VIDEO_POSTER);
      }
    },
  };
}
