import { parse } from 'protobufjs'

/** The fields of `google.firestore.v1` that the proxy reads. */
const { root } = parse(`
  syntax = "proto3";
  message Target { int32 target_id = 5; }
  message ListenRequest { string database = 1; Target add_target = 2; int32 remove_target = 3; }
  message ListenResponse {
    oneof response_type {
      bytes target_change = 2;
      bytes document_change = 3;
      bytes document_delete = 4;
      bytes filter = 5;
      bytes document_remove = 6;
    }
  }
`)
const requestType = root.lookupType('ListenRequest')
const responseType = root.lookupType('ListenResponse')

interface ListenRequest {
  database?: string
  addTarget?: { targetId: number }
  removeTarget?: number
}

export function decodeListenRequest(message: Buffer): ListenRequest {
  return requestType.toObject(requestType.decode(message))
}

export function encodeListenRequest(request: ListenRequest): Uint8Array {
  return requestType.encode(request).finish()
}

export function isListenResponse(message: Buffer): boolean {
  try {
    const encoded = responseType.encode(responseType.decode(message)).finish()
    return message.length > 0 && message.equals(encoded)
  } catch {
    return false
  }
}
