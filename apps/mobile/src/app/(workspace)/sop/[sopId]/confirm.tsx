export { ConfirmScreen as default } from '../../../../features/voice/confirm-screen';
