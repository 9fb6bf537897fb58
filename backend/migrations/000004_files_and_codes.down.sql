DROP TABLE password_resets, invitations, document_sends, files;
