export { InvitesScreen as default } from '../../features/teams/invites/invites-screen';
