/** A named JSON object that is stored beside the records and never synced. */
export interface DocumentDefinition<Value extends object> {
  name: string
  /** Supplies every field that the stored document lacks, so adding a field needs no migration. */
  defaultValue: Value
}

export function defineDocument<Value extends object>(
  name: string,
  defaultValue: Value
): DocumentDefinition<Value> {
  return { name, defaultValue }
}

export interface DocumentWrite {
  name: string
  value: object
}

export function createDocumentWrite<Value extends object>(
  definition: DocumentDefinition<Value>,
  value: Value
): DocumentWrite {
  return { name: definition.name, value }
}
