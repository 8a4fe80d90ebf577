DROP TABLE appliances, rooms, invitation_redemptions, invitations, memberships, buildings;
