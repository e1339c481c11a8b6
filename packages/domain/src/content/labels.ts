import type { DocumentType, SafetyLevel, SopContent } from './schema';

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  lockout_tagout: 'Lockout/tagout',
  maintenance: 'Maintenance',
  inspection: 'Inspection',
  startup_shutdown: 'Startup/shutdown',
  safety: 'Safety',
  other: 'Other',
};

interface SafetyLevelStyle {
  label: string;
  meaning: string;
  backgroundColor: string;
  textColor: string;
  hasAlertSymbol: boolean;
}

/** ANSI Z535 signal words. The app, in both themes, and the exports use the same values. */
export const SAFETY_LEVEL_STYLES: Record<SafetyLevel, SafetyLevelStyle> = {
  danger: {
    label: 'Danger',
    meaning: 'Will cause death or serious injury',
    backgroundColor: '#C8102E',
    textColor: '#FFFFFF',
    hasAlertSymbol: true,
  },
  warning: {
    label: 'Warning',
    meaning: 'Could cause death or serious injury',
    backgroundColor: '#FF8200',
    textColor: '#000000',
    hasAlertSymbol: true,
  },
  caution: {
    label: 'Caution',
    meaning: 'Could cause minor or moderate injury',
    backgroundColor: '#FFD100',
    textColor: '#000000',
    hasAlertSymbol: true,
  },
  notice: {
    label: 'Notice',
    meaning: 'Important, but not about injury',
    backgroundColor: '#005EB8',
    textColor: '#FFFFFF',
    hasAlertSymbol: false,
  },
};

export function formatTitle({ title }: Pick<SopContent, 'title'>): string {
  return title.trim() || 'Untitled procedure';
}
