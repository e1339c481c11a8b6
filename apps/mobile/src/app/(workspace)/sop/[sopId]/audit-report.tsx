export { AuditReportScreen as default } from '../../../../features/control/audit-report-screen';
