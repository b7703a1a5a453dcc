import * as z from 'zod';

import { createNameSchema, idSchema, ruleFieldSchemas } from './fieldSchemas';
import { MAX_RULE_PRESET_NAME_LENGTH } from '../../constants/limits';

export const rulePresetSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_RULE_PRESET_NAME_LENGTH),
  ...ruleFieldSchemas,
});

export type RulePreset = z.infer<typeof rulePresetSchema>;
