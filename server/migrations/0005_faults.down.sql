DROP VIEW fault_report_details;
DROP TABLE fault_reports;
