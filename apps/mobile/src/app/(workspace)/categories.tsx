export { CategoriesScreen as default } from '../../features/settings/categories-screen';
