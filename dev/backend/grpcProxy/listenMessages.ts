import { parse } from 'protobufjs'

/** The fields of `google.firestore.v1` that the proxy reads. */
const { root } = parse(`
  syntax = "proto3";
  message Target { int32 target_id = 5; }
  message ListenRequest { string database = 1; Target add_target = 2; int32 remove_target = 3; }
  message ListenResponse {
    oneof response_type {
      TargetChange target_change = 2;
      DocumentChange document_change = 3;
      DocumentDelete document_delete = 4;
      bytes filter = 5;
      DocumentRemove document_remove = 6;
    }
  }
  message TargetChange {
    int32 type = 1; repeated int32 target_ids = 2; Status cause = 3; bytes resume_token = 4;
    Timestamp read_time = 6;
  }
  message DocumentChange {
    Document document = 1; repeated int32 target_ids = 5; repeated int32 removed_target_ids = 6;
  }
  message DocumentDelete {
    string document = 1; Timestamp read_time = 4; repeated int32 removed_target_ids = 6;
  }
  message DocumentRemove {
    string document = 1; repeated int32 removed_target_ids = 2; Timestamp read_time = 4;
  }
  message Document {
    string name = 1; repeated Field fields = 2; Timestamp create_time = 3; Timestamp update_time = 4;
  }
  message Field { string key = 1; Value value = 2; }
  message Value {
    oneof value_type {
      bool boolean_value = 1; int64 integer_value = 2; fixed64 double_value = 3;
      MapValue map_value = 6; ArrayValue array_value = 9; Timestamp timestamp_value = 10;
      int32 null_value = 11; string string_value = 17; bytes bytes_value = 18;
    }
  }
  message MapValue { repeated Field fields = 1; }
  message ArrayValue { repeated Value values = 1; }
  message Timestamp { int64 seconds = 1; int32 nanos = 2; }
  message Status { int32 code = 1; string message = 2; repeated bytes details = 3; }
`)
// Until it is resolved, a type does not pack its repeated numbers as proto3 does.
root.resolveAll()
const requestType = root.lookupType('ListenRequest')
const responseType = root.lookupType('ListenResponse')

const TARGET_ADDED = 1
const TARGET_REMOVED = 2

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

/** False also if another response has overwritten bytes inside a nested message or a string. */
export function isListenResponse(message: Buffer): boolean {
  try {
    const encoded = responseType.encode(responseType.decode(message)).finish()
    return message.length > 0 && message.equals(encoded)
  } catch {
    return false
  }
}

/** Whether a valid response is a RESET, CURRENT or NO_CHANGE, which enclose each result. */
export function isResultDelimiter(message: Buffer): boolean {
  const { targetChange } = responseType.toObject(responseType.decode(message))
  return targetChange !== undefined && ![TARGET_ADDED, TARGET_REMOVED].includes(targetChange.type)
}
