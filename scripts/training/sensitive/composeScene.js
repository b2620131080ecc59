import sharp from 'sharp';

const LONG_SIDE = 1600;
const SHORT_SIDE = 1200;

/** Picks the conditions of a handheld photo of a document. */
export function pickScene(random) {
  return {
    coverage: random.getNumber(0.45, 0.95),
    tiltDegrees: random.getNumber(-14, 14),
    shear: random.getNumber(-0.1, 0.1),
    quarterTurnCount: random.flipCoin(0.3) ? random.getInteger(1, 3) : 0,
    position: {x: random.getNumber(0, 1), y: random.getNumber(0, 1)},
    glare: {
      x: random.getNumber(0.2, 0.8),
      y: random.getNumber(0.2, 0.8),
      opacity: random.getNumber(0, 0.6),
    },
    blurSigma: random.getNumber(0.3, 1.6),
    exposure: random.getNumber(0.4, 1.05),
  };
}

function drawGlare({x, y, opacity}, {width, height}) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="glare"><stop stop-color="#fff" stop-opacity="${opacity}"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <circle cx="${x * width}" cy="${y * height}" r="${width / 4}" fill="url(#glare)"/></svg>`);
}

async function renderPixels(pipeline) {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return {
    input: data,
    raw: {width: info.width, height: info.height, channels: info.channels},
  };
}

const openPixels = ({input, raw}) => sharp(input, {raw});

/** Returns a JPEG of the image `document` lying on the image `background` under the conditions `scene`. */
export async function composeScene(document, background, scene) {
  const {width, height} = await sharp(document).metadata();
  const frame =
    width >= height
      ? {width: LONG_SIDE, height: SHORT_SIDE}
      : {width: SHORT_SIDE, height: LONG_SIDE};
  const angle = (scene.tiltDegrees * Math.PI) / 180;
  const matrix = [
    Math.cos(angle),
    scene.shear - Math.sin(angle),
    Math.sin(angle),
    Math.cos(angle),
  ];
  const tilted = await renderPixels(
    sharp(document).ensureAlpha().affine(matrix, {background: '#0000'}),
  );
  const size = [frame.width, frame.height].map(side =>
    Math.round(side * scene.coverage),
  );
  const resized = await renderPixels(
    openPixels(tilted).resize(...size, {fit: 'inside'}),
  );
  const left = Math.floor((frame.width - resized.raw.width) * scene.position.x);
  const top = Math.floor(
    (frame.height - resized.raw.height) * scene.position.y,
  );
  const composed = await renderPixels(
    sharp(background)
      .resize(frame)
      .composite([
        {...resized, left, top},
        {input: drawGlare(scene.glare, frame)},
      ]),
  );
  return openPixels(composed)
    .removeAlpha()
    .rotate(90 * scene.quarterTurnCount)
    .blur(scene.blurSigma)
    .linear(scene.exposure, 0)
    .jpeg({quality: 75})
    .toBuffer();
}
