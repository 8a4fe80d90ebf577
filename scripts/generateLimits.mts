// Writes the contract's input bounds and error codes as runtime values, which openapi-typescript omits.
import { readFile, writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

const CONTRACT_PATH = 'server/api/openapi.yaml';
const OUTPUT_PATH = 'mobile/src/api/limits.ts';
const BOUND_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum'];

type Schema = Record<string, unknown>;

function getBounds(schema: Schema) {
  return Object.fromEntries(Object.entries(schema).filter(([keyword]) => BOUND_KEYWORDS.includes(keyword)));
}

const contract = parse(await readFile(CONTRACT_PATH, 'utf8')) as {
  components: { schemas: Record<string, Schema> & { ErrorCode: { enum: string[] } } };
};
const { schemas } = contract.components;
const limits = Object.fromEntries(
  Object.entries(schemas)
    .map(([name, schema]) => [name, getBounds(schema)] as const)
    .filter(([, bounds]) => Object.keys(bounds).length > 0),
);

const source = `// Code generated from ${CONTRACT_PATH} by \`npm run generate\`. DO NOT EDIT.

export const limits = ${JSON.stringify(limits)} as const;

export const errorCodes = ${JSON.stringify(schemas.ErrorCode.enum)} as const;
`;
await writeFile(
  OUTPUT_PATH,
  await format(source, { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH }),
);
