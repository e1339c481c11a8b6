export { InviteScreen as default } from '../../../features/teams/invites/invite-screen';
