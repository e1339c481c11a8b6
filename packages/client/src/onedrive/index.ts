export * from './onedrive';
export type { OneDriveAccount } from './token-store';
