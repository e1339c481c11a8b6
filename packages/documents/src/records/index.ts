export { createFileName } from '../export/file-name';
export { exportAuditReport } from './audit-report';
export { exportInspectionCertificate } from './inspection-certificate';
export { exportMasterList } from './master-list';
