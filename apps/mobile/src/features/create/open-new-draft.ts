import { router } from 'expo-router';

import { routes } from '../navigation/routes';

/** Opens the Builder over the Library, so that going back does not return to the screens that made the draft. */
export function openNewDraft(sopId: string): void {
  router.dismissTo('/');
  router.push(routes.builder(sopId));
}
