export { TeamFromBackupScreen as default } from '../features/backup/team-from-backup-screen';
