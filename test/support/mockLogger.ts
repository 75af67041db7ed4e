// The server logs each simulated crash. esbuild does not hoist this call, so it is imported first.
jest.mock('firebase-functions/logger')
