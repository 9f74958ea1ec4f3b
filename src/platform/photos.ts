export type PhotoSource = 'camera' | 'library';

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  /** The form fields beside `file`. */
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/**
 * Picks photos and keeps them as files that outlive the cache. A file is known by its name alone,
 * because the path of the app's directory changes when iOS updates the app.
 */
export interface PhotoService {
  /** Returns the URIs of temporary files, none when cancelled. Only the camera can be denied. */
  pick(source: PhotoSource, maxCount: number): Promise<string[] | 'denied'>;
  /** Writes the image as a JPEG whose long side is at most MAX_PHOTO_SIDE_PX. */
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  removeFile(fileName: string): Promise<void>;
  /** Sends a multipart POST. Resolves for any status, and rejects when no response arrives. */
  uploadFile(fileName: string, upload: FileUpload): Promise<{ status: number; body: string }>;
}
