// Firebase Auth does not clear the 30-second timeout of a failed request. After a test that cuts the
// network, that timer would keep the worker from exiting.
const { setTimeout } = globalThis

globalThis.setTimeout = (...parameters) => setTimeout(...parameters).unref()
