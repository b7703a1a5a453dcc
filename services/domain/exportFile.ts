import * as z from 'zod';

import { timestampSchema } from './fieldSchemas';
import { describeInvalidField, describeInvalidJson } from './importError';
import { createFailure, createSuccess, type Result } from './result';
import { getLimitError, type UserData, userDataSchema } from './userData';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '../../constants/limits';

const EXPORT_VERSION = 1;

export type ExportFile = { version: typeof EXPORT_VERSION; exportedAt: string } & UserData;

const versionSchema = z.object({ version: z.int().positive() });
const headerSchema = z.object({ version: z.literal(EXPORT_VERSION), exportedAt: timestampSchema });

export function serializeExportFile(data: UserData, now: number): string {
  const file: ExportFile = {
    version: EXPORT_VERSION,
    exportedAt: new Date(now).toISOString(),
    ...data,
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function getFileSizeError(byteCount: number): string | null {
  return byteCount > MAX_IMPORT_BYTES
    ? `The file is larger than the ${MAX_IMPORT_MEGABYTES} MB limit.`
    : null;
}

function decodeText(bytes: Uint8Array): Result<string> {
  try {
    // Without `fatal`, another encoding would import with replacement characters in its text.
    return createSuccess(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return createFailure('The file is not UTF-8 text. Choose the file that Export JSON made.');
  }
}

function parseJson(text: string): Result<unknown> {
  try {
    return createSuccess(JSON.parse(text));
  } catch {
    return createFailure(describeInvalidJson(text));
  }
}

function validateExportFile(json: unknown): Result<ExportFile> {
  const versioned = versionSchema.safeParse(json);
  if (!versioned.success) return createFailure('The file has no Agemark version number.');
  if (versioned.data.version > EXPORT_VERSION) {
    return createFailure('The file is from a newer version of Agemark. Update the app first.');
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return createFailure(describeInvalidField(header.error));
  const content = userDataSchema.safeParse(json);
  if (!content.success) return createFailure(describeInvalidField(content.error));

  const limitError = getLimitError(content.data);
  return limitError
    ? createFailure(`The file itself is over a limit. ${limitError}`)
    : createSuccess({ ...header.data, ...content.data });
}

/** Validates the whole file. It never throws and never returns part of a file. */
export function parseExportFile(bytes: Uint8Array): Result<ExportFile> {
  const sizeError = getFileSizeError(bytes.length);
  if (sizeError) return createFailure(sizeError);

  const text = decodeText(bytes);
  if (!text.success) return text;
  const json = parseJson(text.data);
  return json.success ? validateExportFile(json.data) : json;
}
