export { SopDetailScreen as default } from '../../../../features/sop-detail/sop-detail-screen';
