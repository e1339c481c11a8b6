export { CompareScreen as default } from '../../../../features/history/compare-screen';
