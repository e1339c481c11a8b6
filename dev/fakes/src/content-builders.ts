import { createSopContent, createStep, type Photo, type SopContent, type Step } from '@sop/domain';

let lastSequenceNumber = 0;

function generateTestId(prefix: string): string {
  lastSequenceNumber += 1;
  return `${prefix}-${lastSequenceNumber}`;
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const mediaId = generateTestId('media');
  return {
    mediaId,
    sha256: String(lastSequenceNumber).padStart(64, '0'),
    width: 1200,
    height: 800,
    annotations: [],
    ...overrides,
  };
}

export function buildStep(overrides: Partial<Step> = {}): Step {
  return createStep({
    id: generateTestId('step'),
    text: 'Open disconnect DS-12 and apply your lock.',
    ...overrides,
  });
}

export function buildSteps(...texts: string[]): Step[] {
  return texts.map((text) => buildStep({ text }));
}

/** Returns content that `validateSubmission` accepts. */
export function buildSopContent(overrides: Partial<SopContent> = {}): SopContent {
  return createSopContent({
    title: 'Pump P-3 lockout',
    code: 'LOTO-003',
    documentType: 'lockout_tagout',
    ppeItems: [{ id: generateTestId('ppe'), name: 'Safety glasses' }],
    steps: [buildStep()],
    ...overrides,
  });
}
