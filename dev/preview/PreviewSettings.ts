export interface PreviewSettings {
  backendUrl: string;
  samplePlaylistUrl: string;
}
