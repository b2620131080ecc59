import * as z from 'zod/mini';
import {createError} from '../../utils/errors';

export const DESCRIPTOR_NAME = 'pack.json';
export const MODEL_PACK_IDS = ['search', 'ocr'];

export const getTranslationPackId = language => `translate-${language}`;

export const PackErrorCode = Object.freeze({
  CHECKSUM_MISMATCH: 'CHECKSUM_MISMATCH',
  INVALID_RESPONSE: 'INVALID_RESPONSE',
});

// A segment starts with a letter or digit and has no separator, so it cannot leave its directory.
const SEGMENT = '[A-Za-z0-9][\\w.-]*';
const segmentSchema = z.string().check(z.regex(new RegExp(`^${SEGMENT}$`)));
const relativeUrlSchema = z
  .string()
  .check(z.regex(new RegExp(`^(${SEGMENT}/)+${SEGMENT}$`)));
const sha256Schema = z.string().check(z.regex(/^[0-9a-f]{64}$/));
const bytesSchema = z.int().check(z.nonnegative());

const manifestSchema = z.object({
  packs: z.array(
    z.object({
      id: segmentSchema,
      version: segmentSchema,
      bytes: bytesSchema,
      url: relativeUrlSchema,
      sha256: sha256Schema,
    }),
  ),
});

const descriptorSchema = z.object({
  formatVersion: z.literal(1),
  files: z.array(
    z.object({name: segmentSchema, bytes: bytesSchema, sha256: sha256Schema}),
  ),
  metadata: z.record(z.string(), z.unknown()),
});

function parseJson(schema, text, documentName) {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw createError(
      PackErrorCode.INVALID_RESPONSE,
      `Invalid ${documentName}: ${error.message}`,
      error,
    );
  }
}

export const parseManifest = text =>
  parseJson(manifestSchema, text, 'pack manifest');
export const parseDescriptor = text =>
  parseJson(descriptorSchema, text, 'pack descriptor');
