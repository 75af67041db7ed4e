// The server warns of each delivery that a test makes fail on purpose.
beforeEach(() => {
  jest.spyOn(require('firebase-functions/logger'), 'warn').mockImplementation()
})
