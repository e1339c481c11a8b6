export interface ControlTables {}
