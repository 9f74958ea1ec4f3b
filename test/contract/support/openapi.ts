/** Checks responses against server/openapi.json. */
import { z } from 'zod';

import document from '../../../server/openapi.json';

interface Operation {
  name: string;
  method: string;
  pathPattern: RegExp;
  responses: Record<string, { content?: Record<string, { schema: { $ref: string } }> }>;
}

// Paths without parameters come first, so that /places/nearby is not read as /places/{place_id}.
const OPERATIONS: Operation[] = Object.entries(document.paths)
  .sort(([first], [second]) => Number(first.includes('{')) - Number(second.includes('{')))
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { responses }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      pathPattern: new RegExp(`^${path.replaceAll(/\{\w+\}/g, '[^/]+')}$`),
      responses,
    })),
  );

// Zod resolves only references to $defs. An undocumented field is refused, like a missing one.
const DEFINITIONS = JSON.parse(JSON.stringify(document.components.schemas), (key, value) => {
  if (key === '$ref') return toDefinitionReference(value);
  return value?.properties ? { ...value, additionalProperties: false } : value;
});

const answeredOperationNames = new Set<string>();

function toDefinitionReference(reference: string) {
  return reference.replace('#/components/schemas/', '#/$defs/');
}

function checkBody(body: unknown, reference: string) {
  const schema = z.fromJSONSchema({ $ref: toDefinitionReference(reference), $defs: DEFINITIONS });
  expect(schema.safeParse(body).error?.issues).toBeUndefined();
}

export function checkResponse(method: string, pathname: string, status: number, body: unknown) {
  if (status >= 400) return checkBody(body, '#/components/schemas/ErrorResponse');

  const operation = OPERATIONS.find((it) => it.method === method && it.pathPattern.test(pathname));
  const response = operation?.responses[status];
  if (!operation || !response) throw new Error(`${method} ${pathname} documents no ${status}.`);
  const jsonContent = response.content?.['application/json'];
  if (jsonContent) checkBody(body, jsonContent.schema.$ref);
  answeredOperationNames.add(operation.name);
}

/** The documented operations for which `checkResponse` has seen no success. */
export function listUnansweredOperations() {
  return OPERATIONS.map(({ name }) => name).filter((name) => !answeredOperationNames.has(name));
}
