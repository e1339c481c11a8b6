export { RecordingsScreen as default } from '../../../../features/voice/recordings-screen';
