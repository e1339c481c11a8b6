export { LateEditsScreen as default } from '../../../../features/sop-detail/late-edits-screen';
