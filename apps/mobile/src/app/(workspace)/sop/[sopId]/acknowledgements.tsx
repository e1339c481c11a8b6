export { AcknowledgementsScreen as default } from '../../../../features/control/acknowledgements-screen';
