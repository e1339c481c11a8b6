export { PeriodicReviewsScreen as default } from '../../../../features/control/periodic-reviews-screen';
