import { type FieldCode, fieldCodes, Refusal } from '@free-goods/domain/api';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

function fieldCodeOf(issue: z.core.$ZodIssue): FieldCode {
  const named = fieldCodes.find((code) => code === issue.message);
  return named ?? (issue.input === undefined || issue.input === null ? 'required' : 'invalid');
}

export const zodValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input, { reportInput: true });
    if (!error) return { value: data };
    // An address that can't hold an id names nothing.
    if (httpPart === 'params') return { error: new Refusal('NOT_FOUND') };
    const fields: Record<string, FieldCode> = {};
    for (const issue of error.issues.slice(0, 50))
      fields[issue.path.join('.') || 'body'] ??= fieldCodeOf(issue);
    return { error: new Refusal('VALIDATION', { fields }) };
  };
