export interface CameraAccess {
  /** `insecure_origin`: a browser offers no camera to a page served over plain HTTP. */
  status: 'pending' | 'granted' | 'denied' | 'unavailable' | 'insecure_origin';
  requestAccess(): Promise<unknown>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
}

export interface CameraCapabilities {
  hasTorch: boolean;
}
