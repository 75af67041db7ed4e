import Toast from 'react-native-toast-message'
import { HOUR_MS } from '@domain/core/values/time'
import { Outbox } from '@/store/outbox/Outbox'

const spies = []

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()))

/** Keeps Undo available until the test ends, so that the test does not depend on its own speed. */
export function extendUndoWindow() {
  const { show } = Toast
  const { enqueue } = Outbox.prototype
  spies.push(
    jest.spyOn(Toast, 'show').mockImplementation((params) => show({ ...params, autoHide: false })),
    jest
      .spyOn(Outbox.prototype, 'enqueue')
      .mockImplementation(function (scope, command, payload, options) {
        return enqueue.call(this, scope, command, payload, {
          ...options,
          holdMs: options?.holdMs && HOUR_MS,
        })
      }),
  )
}
