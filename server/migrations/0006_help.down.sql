DROP TABLE faq_entries;
DROP TABLE support_messages;
