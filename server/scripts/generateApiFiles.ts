import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { createOpenApiDocument } from '../src/createOpenApiDocument.ts';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const openApiJson = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;
const outputs = [
  { url: new URL('../openapi.json', import.meta.url), content: openApiJson },
  {
    url: new URL('../../services/api/schema.generated.ts', import.meta.url),
    content: COMMENT_HEADER + astToString(await openapiTS(openApiJson)),
  },
];

for (const { url, content } of outputs) {
  if (!options.check) {
    mkdirSync(new URL('.', url), { recursive: true });
    writeFileSync(url, content);
  } else if (!existsSync(url) || readFileSync(url, 'utf8') !== content) {
    console.error(`${fileURLToPath(url)} is stale. Run "npm run generate" in server/.`);
    process.exitCode = 1;
  }
}
