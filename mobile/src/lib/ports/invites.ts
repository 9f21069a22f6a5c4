/** The ports for invites. */
export type InvitePorts = object;
