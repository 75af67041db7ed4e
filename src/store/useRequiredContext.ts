import { useContext, type Context } from 'react'
import { InternalError } from '@domain/core/errors/InternalError'

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context)
  if (value === null)
    throw new InternalError(`${context.displayName} has no provider above this component`)
  return value
}
