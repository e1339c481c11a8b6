export const CONTROL_STATEMENTS: string[] = [];
