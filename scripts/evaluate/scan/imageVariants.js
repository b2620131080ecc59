import fs from 'node:fs/promises';
import sharp from 'sharp';

const openImage = filePath =>
  sharp(filePath, {autoOrient: true}).flatten({background: 'white'});

async function resizeImage(filePath, scale, kernel) {
  const {autoOrient} = await sharp(filePath).metadata();
  return openImage(filePath).resize(
    Math.round(autoOrient.width * scale),
    null,
    {
      kernel,
    },
  );
}

/** Each returns the bytes of a copy, without metadata unless it is exact. */
export const COPY_VARIANTS = {
  exact: filePath => fs.readFile(filePath),
  resized75: async filePath =>
    (await resizeImage(filePath, 0.75, 'cubic')).jpeg({quality: 90}).toBuffer(),
  resized50: async filePath =>
    (await resizeImage(filePath, 0.5, 'lanczos3'))
      .jpeg({quality: 80})
      .toBuffer(),
  resized30: async filePath =>
    (await resizeImage(filePath, 0.3, 'linear')).jpeg({quality: 70}).toBuffer(),
  enlarged150: async filePath =>
    (await resizeImage(filePath, 1.5, 'cubic')).jpeg({quality: 85}).toBuffer(),
  quality30: filePath => openImage(filePath).jpeg({quality: 30}).toBuffer(),
  quality60: filePath => openImage(filePath).jpeg({quality: 60}).toBuffer(),
  quality85: filePath => openImage(filePath).jpeg({quality: 85}).toBuffer(),
  quality98: filePath => openImage(filePath).jpeg({quality: 98}).toBuffer(),
  webp: filePath =>
    openImage(filePath).webp({quality: 70, effort: 0}).toBuffer(),
};

/** Returns a frame of a simulated burst: a 94% crop at `shift` (0 to 0.06) of the size, blurred by `sigma` pixels per 640. */
export async function createBurstFrame(filePath, {shiftX, shiftY, sigma}) {
  const {width, height} = (await sharp(filePath).metadata()).autoOrient;
  const frame = openImage(filePath).extract({
    left: Math.floor(width * shiftX),
    top: Math.floor(height * shiftY),
    width: Math.floor(width * 0.94),
    height: Math.floor(height * 0.94),
  });
  return (
    sigma > 0 ? frame.blur((sigma * Math.max(width, height)) / 640) : frame
  )
    .jpeg({quality: 90})
    .toBuffer();
}

/** Returns a payment confirmation screen. Screens differ only in the small text of `amount`. */
export function createPaymentScreen(amount, format = 'png') {
  const svg = `<svg width="1080" height="2340" font-family="sans-serif" text-anchor="middle">
    <rect width="1080" height="2340" fill="#fff"/><rect width="1080" height="300" fill="#1565c0"/>
    <circle cx="540" cy="700" r="150" fill="#2e7d32"/><text x="540" y="1050" font-size="60">Payment sent</text>
    <text x="540" y="1200" font-size="36" fill="#666">Amount ${amount}</text>
    <rect x="100" y="2000" width="880" height="140" rx="60" fill="#1565c0"/></svg>`;
  return sharp(Buffer.from(svg)).toFormat(format).toBuffer();
}
