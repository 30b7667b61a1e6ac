export interface PickedFile {
  name: string;
  bytes: ArrayBuffer;
}

export interface ReceivedFile extends PickedFile {
  mediaType: string;
}
