import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../services';

export function getPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? response.status : 'blocked';
}
