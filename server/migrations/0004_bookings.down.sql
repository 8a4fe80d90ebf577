DROP FUNCTION get_remind_at;
DROP VIEW fixed_request_details, feedback_details, booking_details;
DROP TABLE wait_alerts, blocks, feedback, bookings, fixed_requests;
