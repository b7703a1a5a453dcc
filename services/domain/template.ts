import * as z from 'zod';

import { isBuiltInFormatId } from './copyFormat';
import { createNameSchema, idSchema, timestampSchema } from './fieldSchemas';
import { MAX_TEMPLATE_NAME_LENGTH, MAX_TEMPLATE_PATTERN_LENGTH } from '../../constants/limits';

export const templateSchema = z.object({
  // `defaultFormatId` holds either kind of id, so the two sets must be disjoint.
  id: idSchema.refine((id): boolean => !isBuiltInFormatId(id)),
  name: createNameSchema(MAX_TEMPLATE_NAME_LENGTH),
  pattern: z
    .string()
    .regex(/\S/, 'Enter the text to copy.')
    .max(MAX_TEMPLATE_PATTERN_LENGTH, `Use ${MAX_TEMPLATE_PATTERN_LENGTH} characters or fewer.`),
  createdAt: timestampSchema,
});

export type Template = z.infer<typeof templateSchema>;
