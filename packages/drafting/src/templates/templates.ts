import { INSPECTION_TEMPLATE } from './inspection';
import { LOCKOUT_TEMPLATE } from './lockout';
import { MAINTENANCE_TEMPLATE } from './maintenance';
import { SAFETY_TEMPLATE } from './safety';
import { STARTUP_SHUTDOWN_TEMPLATE } from './startup-shutdown';
import type { Template } from './template';

export const TEMPLATES: Template[] = [
  LOCKOUT_TEMPLATE,
  MAINTENANCE_TEMPLATE,
  INSPECTION_TEMPLATE,
  STARTUP_SHUTDOWN_TEMPLATE,
  SAFETY_TEMPLATE,
];
