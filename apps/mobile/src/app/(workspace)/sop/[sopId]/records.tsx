export { SopRecordsScreen as default } from '../../../../features/records/records-screens';
