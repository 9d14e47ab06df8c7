/** The generated types call a binary response a Blob, whatever `responseType` asks for. */
export function readBytes(response: { data: unknown }): Uint8Array {
  return new Uint8Array(response.data as ArrayBuffer);
}
