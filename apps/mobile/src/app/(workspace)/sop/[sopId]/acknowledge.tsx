export { AcknowledgeScreen as default } from '../../../../features/control/acknowledge-screen';
