import { mkdirSync, writeFileSync } from 'node:fs';

import { serializeExportFile } from '../../services/domain/exportFile';
import { createSampleData } from '../sampleData';

const OUTPUT_PATH = 'build/agemark-sample.json';

mkdirSync('build', { recursive: true });
writeFileSync(OUTPUT_PATH, serializeExportFile(createSampleData(Date.now()), Date.now()));
console.log(`Wrote ${OUTPUT_PATH}. Import it under Settings > Data.`);
