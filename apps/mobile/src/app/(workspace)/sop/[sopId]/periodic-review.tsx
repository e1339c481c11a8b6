export { PeriodicReviewScreen as default } from '../../../../features/control/periodic-review-screen';
