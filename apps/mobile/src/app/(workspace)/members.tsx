export { MembersScreen as default } from '../../features/teams/members/members-screen';
