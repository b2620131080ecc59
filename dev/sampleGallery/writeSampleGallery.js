import fs from 'node:fs';
import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {startOfToday} from 'date-fns/startOfToday';
import {subYears} from 'date-fns/subYears';
import sharp from 'sharp';
import {createCameraRoll} from './cameraRoll';
import {RECEIPTS, renderReceipt, renderScreen, SCREENS} from './documents';
import {getSamplePhotoPaths, getSampleVideoPath} from './sampleSources';
import {createSensitiveSpecimens} from './sensitiveSpecimens';

const LOCATIONS = [
  {lat: 46.5405, lon: 12.1357},
  {lat: 64.1466, lon: -21.9426},
  null,
  {lat: 37.7456, lon: -119.5936},
  {lat: -41.2706, lon: 173.284},
];
const BURSTS = [
  'nicolas-picard-208276',
  'david-klaasen-54203',
  'teddy-kelley-109202',
  'family-play-01',
];
// One blur sigma for each frame of a burst.
const BURST_BLUR_SIGMAS = [1.6, 0, 2.2, 1.2];
const COPIED = [
  'oskar-vertetics-53043',
  'anders-jilden-307322',
  'ales-krivec-107499',
  'wil-stewart-18242',
  'friends',
  'joshua-earle-157231',
  'matt-barrett-339981',
];
const BLURRY = [
  'adrian-infernus-281832',
  'vladimir-kudinov-12761',
  'jakob-owens-224352',
  'coffeeshop',
  'city-night-01',
  'couple-moving-02',
  'ilnur-kalimullin-218996',
];
const DARK = ['mahkeo-222765', 'office-talk', 'city-day-02', 'family-reading'];
const HIGH_RESOLUTION = [
  'christoph-bengtsson-lissalde-80291',
  'jeremy-bishop-330225',
  'alex-bertha-316137',
  'davide-cantelli-139887',
  'sean-afnan-244576',
  'sophie-higginbottom-133982',
];
const ANNIVERSARIES = ['dino-reichmuth-84359', 'stefan-kunze-26932'];
const VIDEO_BYTES = [24e6, 61e6, 128e6, 214e6, 342e6];

const getPastTime = (dayCount, hour = 14) =>
  startOfToday().getTime() -
  dayCount * millisecondsInDay +
  hour * millisecondsInHour;

function getCaptureTime(name, index, photoCount) {
  if (ANNIVERSARIES.includes(name)) {
    return subYears(getPastTime(0), 2 + ANNIVERSARIES.indexOf(name)).getTime();
  }
  // The prime stride mixes the subjects, and the square makes recent months denser.
  const position = ((index * 37) % photoCount) / photoCount;
  return getPastTime(1 + Math.round(position ** 2 * 1800), 8 + index * 0.137);
}

async function writeBurst(cameraRoll, sourcePath, takenAt, location) {
  const {width, height} = await sharp(sourcePath).metadata();
  for (const [index, blurSigma] of BURST_BLUR_SIGMAS.entries()) {
    const frame = sharp(sourcePath).extract({
      left: index * 14,
      top: index * 6,
      width: width - 42,
      height: height - 18,
    });
    await cameraRoll.writePhoto(
      blurSigma ? frame.blur(blurSigma) : frame,
      takenAt + index * 400,
      location,
    );
  }
}

function applyEffect(image, name) {
  if (BLURRY.includes(name)) {
    return image.blur(9);
  }
  if (DARK.includes(name)) {
    return image.linear(0.15, 0);
  }
  return HIGH_RESOLUTION.includes(name) ? image.resize({width: 4032}) : image;
}

async function writePhotos(cameraRoll) {
  const entries = Object.entries(await getSamplePhotoPaths());
  await Promise.all(
    entries.map(async ([name, sourcePath], index) => {
      const takenAt = getCaptureTime(name, index, entries.length);
      const location = LOCATIONS[index % LOCATIONS.length];
      if (BURSTS.includes(name)) {
        return writeBurst(cameraRoll, sourcePath, takenAt, location);
      }
      const data = await cameraRoll.writePhoto(
        applyEffect(sharp(sourcePath), name),
        takenAt,
        location,
      );
      const copyIndex = COPIED.indexOf(name);
      if (copyIndex >= 0) {
        await cameraRoll.writeSharedCopy(data, takenAt + millisecondsInHour);
      }
      if (copyIndex % 2 === 0) {
        cameraRoll.writeFile(
          `Download/photo-${index}.jpg`,
          data,
          takenAt + 2 * millisecondsInHour,
        );
      }
    }),
  );
}

async function writeDocuments(cameraRoll) {
  for (const [index, receipt] of RECEIPTS.entries()) {
    const takenAt = getPastTime(5 + index * 70, 17.3 - index);
    await cameraRoll.writePhoto(await renderReceipt(receipt, takenAt), takenAt);
  }
  for (const [index, screen] of SCREENS.entries()) {
    const takenAt = getPastTime(3 + index * 55, 8.2 + index * 1.7);
    await cameraRoll.writeScreenshot(
      await renderScreen(screen, takenAt),
      takenAt,
    );
  }
  for (const [index, {fileName, data}] of (
    await createSensitiveSpecimens()
  ).entries()) {
    cameraRoll.writeFile(
      `Documents/${fileName}`,
      data,
      getPastTime(20 + index * 90),
    );
  }
}

/** Fills `outputDirectory` with five years of a camera roll that ends yesterday. */
export async function writeSampleGallery(outputDirectory) {
  const cameraRoll = createCameraRoll(outputDirectory);
  await writePhotos(cameraRoll);
  await writeDocuments(cameraRoll);
  const video = fs.readFileSync(await getSampleVideoPath());
  VIDEO_BYTES.forEach((bytes, index) =>
    cameraRoll.writeVideo(video, getPastTime(12 + index * 130), bytes),
  );
}
