export { NewInviteScreen as default } from '../../features/teams/invites/new-invite-screen';
