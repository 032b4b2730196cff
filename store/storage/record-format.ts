import * as v from 'valibot';

const FORMAT_VERSION = 1;

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

export function serializeRecord(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns null when `text` is not JSON, has another format version, or does not match `schema`. */
export function parseRecord<Value>(text: string, schema: RecordSchema<Value>): Value | null {
  const envelopeSchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), value: schema });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
  return result.success ? (result.output.value as Value) : null;
}
