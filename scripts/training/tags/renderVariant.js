import sharp from 'sharp';

const WORKING_SIDE = 400;

const BURST_FRAME = {maxDegrees: 2, minZoom: 0.9, maxBlurSigma: 2.5};
const OTHER_VIEW = {maxDegrees: 25, minZoom: 0.65, maxBlurSigma: 0.8};

/** Another shot of the same scene: a shaken burst frame, or a view from elsewhere. */
export async function renderVariant(fileBytes, random) {
  const {maxDegrees, minZoom, maxBlurSigma} = random.flipCoin(0.65)
    ? BURST_FRAME
    : OTHER_VIEW;
  const {data, info} = await sharp(fileBytes)
    .resize(WORKING_SIDE, WORKING_SIDE, {fit: 'fill'})
    .rotate(random.getNumber(-maxDegrees, maxDegrees), {background: 'gray'})
    .raw()
    .toBuffer({resolveWithObject: true});
  const side = Math.floor(WORKING_SIDE * random.getNumber(minZoom, 0.98));
  const pickOffset = size =>
    Math.floor((size - side) * random.getNumber(0.15, 0.85));
  return sharp(data, {raw: info})
    .extract({
      left: pickOffset(info.width),
      top: pickOffset(info.height),
      width: side,
      height: side,
    })
    .blur(random.getNumber(0.3, maxBlurSigma))
    .linear(random.getNumber(0.75, 1.15), 0)
    .jpeg({quality: random.getInteger(60, 90)})
    .toBuffer();
}
