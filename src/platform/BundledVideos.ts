/** The tutorial videos that are installed with the app. */
export interface BundledVideos {
  /** Resolves to the MP4 as base64, or to null if the app has no copy of `videoUrl`. */
  readVideo(videoUrl: string): Promise<string | null>;
}
