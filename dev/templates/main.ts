import { writeFileSync } from 'node:fs';
import { buildTemplateFile } from './buildTemplateFile';
import { TEMPLATE_DEFINITIONS } from './definitions';

// The server lists the templates in the order of their file names.
TEMPLATE_DEFINITIONS.forEach((definition, index) => {
  const prefix = String(index + 1).padStart(2, '0');
  writeFileSync(
    `content/templates/${prefix}-${definition.id}.json`,
    JSON.stringify(buildTemplateFile(definition)),
  );
});
