export type PermissionName = 'microphone' | 'camera' | 'photos' | 'headsets' | 'callNotification';
export type PermissionStatus = 'granted' | 'denied';

export interface Permissions {
  /** Shows the system prompt only while the user has not decided. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
