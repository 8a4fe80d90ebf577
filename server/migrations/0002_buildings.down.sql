DROP TABLE appliances, rooms, invitation_redemptions, invitations, memberships, buildings;
DROP COLLATION natural_order;
