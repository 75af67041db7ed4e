import type { ReactElement } from 'react'
import { Banner } from '../Banner'
import { Button, type ButtonProps } from '../Button'
import type { AwaitedSubmit } from './useAwaitedSubmit'

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  submission: AwaitedSubmit
}

/** The last row of a form that uses `useAwaitedSubmit`, below the reason for its last failure. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps): ReactElement {
  const { submit, isSubmitting, errorMessage } = submission
  return (
    <>
      {errorMessage !== undefined && <Banner tone="red" message={errorMessage} />}
      <Button {...buttonProps} isDisabled={isSubmitting} onPress={submit} />
    </>
  )
}
