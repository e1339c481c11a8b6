export * from './connect-onedrive';
export { MICROSOFT_EMAIL } from './fake-authority';
export { storeDriveFile, type DriveConditions, type FakeDrive } from './fake-drive';
export * from './fake-microsoft';
export * from './microsoft-server';
