import type { Collection, StoredRecord } from '../records/collection'
import { PAGE_SIZE, type Direction, type Filter, type Operator, type Query } from './query'

/** `between` takes `[from, to]` and includes both ends. */
type Condition = Operator | 'between'
type Conditions<R> = { [Field in keyof R]?: Condition }

type ConditionValue<Value, C> = C extends 'in'
  ? readonly Value[]
  : C extends 'between'
    ? readonly [Value, Value]
    : C extends 'array-contains'
      ? Extract<Value, unknown[]>[number]
      : Value

type ConditionValues<R, C> = {
  [Field in keyof C & keyof R]: ConditionValue<R[Field], C[Field]>
}

interface QueryShape<R, Required, Optional> {
  where?: Required
  /** Conditions that apply only when the caller passes a value. Each combination gets an index. */
  optional?: Optional
  orderBy: readonly [keyof R & string, Direction]
  sum?: keyof R & string
  /** The field whose bounds callers derive from the current time. */
  clockField?: keyof R & string
}

export interface QueryDefinition<R extends StoredRecord, Parameters> {
  (parameters: Parameters & { limit?: number }): Query<R>
  /** One query, without values, for each combination of conditions. Indexes derive from these. */
  listVariants(): Query<R>[]
}

type QueryParameters<R, Required, Optional> = ConditionValues<R, Required> &
  Partial<ConditionValues<R, Optional>>

/** Declares a query over one business's records. Export it from a `queries.ts` file. */
export function defineQuery<
  R extends StoredRecord,
  const Required extends Conditions<R> = object,
  const Optional extends Conditions<R> = object,
>(
  collection: Collection<R>,
  shape: QueryShape<R, Required, Optional>,
): QueryDefinition<R, { businessId: string } & QueryParameters<R, Required, Optional>> {
  return createDefinition(collection, { ...shape, where: { businessId: '==', ...shape.where } })
}

/** Declares a query across businesses: over a user's own documents, or for a schedule. */
export function defineGlobalQuery<
  R extends StoredRecord,
  const Required extends Conditions<R> = object,
  const Optional extends Conditions<R> = object,
>(
  collection: Collection<R>,
  shape: QueryShape<R, Required, Optional>,
): QueryDefinition<R, QueryParameters<R, Required, Optional>> {
  return createDefinition(collection, shape)
}

function createDefinition<R extends StoredRecord>(
  collection: Collection<R>,
  shape: QueryShape<R, object, object>,
): QueryDefinition<R, Record<string, unknown>> {
  type FieldCondition = [field: string, condition: Condition]
  const required: FieldCondition[] = Object.entries(shape.where ?? {})
  const optional: FieldCondition[] = Object.entries(shape.optional ?? {})

  function buildQuery(conditions: FieldCondition[], values: Record<string, unknown>): Query<R> {
    return {
      collection,
      businessId: typeof values.businessId === 'string' ? values.businessId : null,
      filters: conditions.flatMap(([field, condition]) =>
        createFilters(field, condition, values[field]),
      ),
      orderBy: shape.orderBy[0],
      direction: shape.orderBy[1],
      limit: typeof values.limit === 'number' ? values.limit : PAGE_SIZE,
      sumField: shape.sum,
      clockField: shape.clockField,
    }
  }

  function createQuery(values: Record<string, unknown>): Query<R> {
    const used = optional.filter(([field]) => values[field] !== undefined)
    return buildQuery([...required, ...used], values)
  }

  function listVariants(): Query<R>[] {
    let combinations = [required]
    for (const condition of optional) {
      combinations = combinations.flatMap((others) => [others, [...others, condition]])
    }
    return combinations.map((conditions) => buildQuery(conditions, {}))
  }

  return Object.assign(createQuery, { listVariants })
}

function createFilters(field: string, condition: Condition, value: unknown): Filter[] {
  if (condition !== 'between') return [{ field, operator: condition, value }]
  const [from, to]: unknown[] = Array.isArray(value) ? value : []
  return [
    { field, operator: '>=', value: from },
    { field, operator: '<=', value: to },
  ]
}
